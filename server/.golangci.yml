version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        release:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: rendeu/server/dev
              desc: the release binary must not contain a stand-in
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: (_test\.go|^dev/|^benchmark/)
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [rendeu/server]
