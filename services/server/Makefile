.PHONY: build dev generate lint test require-libvips

GOLANGCI_LINT := go run github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0

build: require-libvips
	go build -trimpath -o bin/duvak ./cmd/duvak

# The development entry, built rather than run with `go run` so that it receives signals.
dev: require-libvips
	go build -trimpath -o bin/duvak-dev ./dev

generate:
	go tool oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml

lint: require-libvips
	$(GOLANGCI_LINT) run

test: require-libvips
	go test -race ./...

require-libvips:
	@pkg-config --exists vips || { \
		echo 'libvips with its headers, or pkg-config, is missing. See "What to have first" in README.md.' >&2; \
		exit 1; }
