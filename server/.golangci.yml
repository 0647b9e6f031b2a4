version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - dupl
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/dev/**', '!**/servertest/**']
          deny:
            - pkg: twofoil/server/dev
              desc: the production binary contains no fakes
            - pkg: twofoil/server/internal/servertest
              desc: the production binary contains no test fixtures
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Tests, benchmarks and the dev entry hold fixed, public credentials.
      - path: (_test\.go|^bench/|^dev/|^internal/servertest/)
        linters: [gosec]
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [twofoil/server]
