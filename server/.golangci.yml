version: "2"

run:
  allow-parallel-runners: true

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocognit
    - gocritic
    - godox
    - intrange
    - modernize
    - nolintlint
    - revive
    - thelper
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        release:
          files: ["!$test", "!**/server/dev/**", "!**/internal/apitest/**"]
          deny:
            - pkg: foldwell/server/dev
              desc: only tests and dev/ may import development code
            - pkg: foldwell/server/internal/apitest
              desc: only tests may import the test server
        domain:
          files:
            - "**/server/internal/**"
            - "!$test"
            - "!**/internal/{api,apitest,httpapi,wiring}/**"
          deny:
            - pkg: github.com/gofiber
              desc: HTTP belongs in httpapi
            - pkg: foldwell/server/internal/httpapi
              desc: httpapi calls the services, not the reverse
        bio:
          files: ["**/internal/bio/**", "!$test"]
          list-mode: lax
          allow: [foldwell/server/internal/bio]
          deny:
            - pkg: foldwell/server
              desc: bio holds pure algorithms and file formats
            - pkg: gorm.io
              desc: bio holds pure algorithms and file formats
    errcheck:
      exclude-functions: [fmt.Fprint, fmt.Fprintf, fmt.Fprintln]
    nolintlint:
      require-explanation: true
      require-specific: true
    thelper:
      tb: { name: false }
  exclusions:
    rules:
      - linters: [errcheck]
        source: 'defer .*\.Close\('
      # openapi.yaml documents each handler.
      - linters: [revive]
        path: internal/httpapi/
        text: exported method

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [foldwell/server]
