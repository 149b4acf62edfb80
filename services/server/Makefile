.PHONY: build dev generate lint test require-tools

GOLANGCI_LINT := go run github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0

build: require-tools
	go build -trimpath -o bin/duvak ./cmd/duvak

# The development entry, built rather than run with `go run` so that it receives signals.
dev: require-tools
	go build -trimpath -o bin/duvak-dev ./dev

generate:
	go tool oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml

lint: require-tools
	$(GOLANGCI_LINT) run

test: require-tools
	go test -race ./...

require-tools:
	@command -v go >/dev/null || { \
		echo 'Go is missing. See "What to have first" in README.md.' >&2; \
		exit 1; }
	@pkg-config --exists vips || { \
		echo 'libvips with its headers, or pkg-config, is missing. See "What to have first" in README.md.' >&2; \
		exit 1; }
