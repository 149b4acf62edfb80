package selectionexport

import (
	"bytes"
	"encoding/csv"
	"regexp"
	"time"
)

// byteOrderMark makes Excel read the file as UTF-8. A sep= line would make Excel ignore it.
const byteOrderMark = "\uFEFF"

var formulaPrefixPattern = regexp.MustCompile(`^[=+\-@\t\r]`)

type csvLocale struct {
	// delimiter is the list separator of the locale, at which Excel splits columns.
	delimiter rune
	header    []string
	// textByReason is followed by the warning's OtherFilename.
	textByReason map[Reason]string
}

var csvLocaleByLanguage = map[string]csvLocale{
	"en": {',', []string{"Filename", "Scene", "Captured", "Warning"}, map[Reason]string{
		ReasonDuplicateName: "Ambiguous name: another photo is named ",
		ReasonPartialMatch:  "Ambiguous name: Lightroom also finds ",
		ReasonFilterSyntax:  "Ambiguous name: Lightroom misreads its space, comma, ! or +",
	}},
	"tr": {';', []string{"Dosya adı", "Sahne", "Çekim zamanı", "Uyarı"}, map[Reason]string{
		ReasonDuplicateName: "Belirsiz ad. Aynı adlı başka fotoğraf: ",
		ReasonPartialMatch:  "Belirsiz ad. Lightroom şunu da bulur: ",
		ReasonFilterSyntax:  "Belirsiz ad. Lightroom addaki boşluk, virgül, ! veya + işaretini yanlış yorumlar",
	}},
}

// FormatCSV returns one row per favourite, for Excel in language, which is en or tr. Capture times
// are in timeZone.
func (export Export) FormatCSV(language string, timeZone *time.Location) ([]byte, error) {
	locale := csvLocaleByLanguage[language]
	rows := [][]string{locale.header}
	for _, entry := range export {
		var captureTime, warning string
		if entry.CapturedAt != nil {
			captureTime = entry.CapturedAt.In(timeZone).Format(time.DateTime)
		}
		if entry.Warning != nil {
			warning = locale.textByReason[entry.Warning.Reason] + entry.Warning.OtherFilename
		}
		rows = append(rows, []string{escapeFormula(entry.Filename), escapeFormula(entry.Scene), captureTime, warning})
	}

	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.Comma, writer.UseCRLF = locale.delimiter, true
	err := writer.WriteAll(rows)
	return output.Bytes(), err
}

// escapeFormula keeps a spreadsheet from evaluating text.
func escapeFormula(text string) string {
	if formulaPrefixPattern.MatchString(text) {
		return "'" + text
	}
	return text
}
