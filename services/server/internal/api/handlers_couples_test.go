package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func postCouple(server *apitest.Server, overrides apitest.JSON) *apitest.Response {
	return server.Staff.Post("/couples", server.NewCoupleInput().With(overrides))
}

func listFirstPartnerNames(server *apitest.Server, query string) (names []string, nextCursor *string) {
	page := apitest.Decode[openapi.CouplePage](server.Staff.Get("/couples?"+query), http.StatusOK)
	for _, couple := range page.Items {
		names = append(names, couple.PartnerNames[0])
	}
	return names, page.NextCursor
}

func TestNewCoupleStartsAtAgreementWith80Favourites(t *testing.T) {
	t.Parallel()
	couple := apitest.StartServer(t).CreateCouple()

	assert.Equal(t, openapi.StageAgreement, couple.Stage)
	assert.Equal(t, openapi.SelectionStatusOpen, couple.SelectionStatus)
	assert.Equal(t, 80, couple.FavouriteLimit)
}

func TestCreateCoupleSendsTheCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	couple := server.CreateCouple(apitest.JSON{"phone": "0532 123 45 67"})

	messages := server.Messages.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "+905321234567", messages[0].PhoneE164)
	assert.Contains(t, messages[0].Text, couple.Password)
	assert.Equal(t, openapi.DeliveryStatusSent, couple.CredentialsDeliveryStatus)
}

func TestGeneratedPasswordHas12CharactersWithoutLookAlikes(t *testing.T) {
	t.Parallel()
	couple := apitest.StartServer(t).CreateCouple()

	assert.Regexp(t, `^[^0Oo1Iil]{12}$`, couple.Password)
}

func TestFailedSendKeepsTheCouple(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Messages.SetFailing(true)

	couple := server.CreateCouple()

	stored := apitest.Decode[openapi.Couple](server.Staff.Get(couple.Path), http.StatusOK)
	assert.Equal(t, openapi.DeliveryStatusFailed, stored.CredentialsDeliveryStatus)
}

func TestCreateCoupleTrimsAndNormalizesNames(t *testing.T) {
	t.Parallel()
	couple := apitest.StartServer(t).CreateCouple(apitest.JSON{"partnerNames": []string{"  Is\u0327ıl ", "Can\n"}})

	assert.Equal(t, []string{"Işıl", "Can"}, couple.PartnerNames)
}

func TestNameLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	postCouple(server, apitest.JSON{"partnerNames": []string{strings.Repeat("💍", 60), "Can"}}).
		RequireStatus(http.StatusCreated)
}

func TestCreateCoupleNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, testCase := range []struct {
		overrides                   apitest.JSON
		expectedCode, expectedField string
	}{
		{apitest.JSON{"partnerNames": []string{"Elif", "  "}}, "validation_failed", "partnerNames.1"},
		{apitest.JSON{"partnerNames": []string{"Elif"}}, "validation_failed", "partnerNames"},
		{apitest.JSON{"favouriteLimit": 0}, "validation_failed", "favouriteLimit"},
		{apitest.JSON{"weddingDate": "12.06.2027"}, "validation_failed", "weddingDate"},
		{apitest.JSON{"phone": "0532 123"}, "invalid_phone", "phone"},
	} {
		problem := postCouple(server, testCase.overrides).RequireProblem(http.StatusUnprocessableEntity, testCase.expectedCode)
		assert.Equal(t, &testCase.expectedField, problem.Field)
	}
}

func TestCreateCoupleRefusesAPhoneInUseAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	postCouple(server, apitest.JSON{"phone": apitest.StaffPhone}).RequireProblem(http.StatusConflict, "phone_in_use")

	var coupleCount int
	require.NoError(t, server.Store.Pool.QueryRow(t.Context(), `SELECT count(*) FROM couples`).Scan(&coupleCount))
	assert.Zero(t, coupleCount)
}

func TestResetCredentialsReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := server.CreateCouple()

	reset := apitest.Decode[openapi.CoupleWithCredentials](server.Staff.Post(couple.Path+"/credentials", nil), http.StatusCreated)

	server.AttemptSignIn(couple.PhoneE164, couple.Password).RequireStatus(http.StatusUnauthorized)
	server.AttemptSignIn(couple.PhoneE164, reset.Credentials.Password).RequireStatus(http.StatusOK)
}

func TestResetCredentialsRevokesSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := server.CreateCouple()

	server.Staff.Post(couple.Path+"/credentials", nil).RequireStatus(http.StatusCreated)

	couple.Get(couple.Path).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSearchIgnoresCaseAndDiacriticsAndMatchesPhoneDigits(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateCouple(apitest.JSON{"partnerNames": []string{"Işıl", "Çağrı"}, "phone": "0544 765 43 21"})
	server.CreateCouple(apitest.JSON{"partnerNames": []string{"İpek", "Mert"}})

	for search, expected := range map[string][]string{
		"":             {"Işıl", "İpek"},
		"isil":         {"Işıl"},
		"IŞIL":         {"Işıl"},
		"cagri & isil": {"Işıl"},
		"ipek":         {"İpek"},
		"0544 765":     {"Işıl"},
		"+90 (544) 76": {"Işıl"},
		"zeynep":       nil,
	} {
		actual, _ := listFirstPartnerNames(server, "search="+url.QueryEscape(search))
		assert.Equal(t, expected, actual, search)
	}
}

func TestListCouplesPagesByWeddingDate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for name, weddingDate := range map[string]string{"June": "2027-06-12", "May": "2027-05-01", "July": "2027-07-03"} {
		server.CreateCouple(apitest.JSON{"partnerNames": []string{name, "Can"}, "weddingDate": weddingDate})
	}

	firstPage, cursor := listFirstPartnerNames(server, "limit=2")
	require.NotNil(t, cursor)
	secondPage, cursor := listFirstPartnerNames(server, "limit=2&cursor="+*cursor)

	assert.Equal(t, []string{"May", "June"}, firstPage)
	assert.Equal(t, []string{"July"}, secondPage)
	assert.Nil(t, cursor)
}
