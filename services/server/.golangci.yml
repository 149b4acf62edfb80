version: '2'
run:
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - noctx
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/apitest/**', '!**/testdb/**']
          deny:
            - pkg: duvak/server/dev
              desc: only dev/ and tests import dev/
    testifylint:
      disable: [require-error]
    thelper:
      tb: { name: false }
  exclusions:
    rules:
      # Handlers are documented by their operations in api/openapi.yaml.
      - path: internal/api/handlers_
        linters: [revive]
        text: 'exported method Server\.'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [duvak/server]
