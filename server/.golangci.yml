version: '2'
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - modernize
    - nilerr
    - revive
    - testifylint
    - unconvert
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test', '!**/apitest/**']
          deny:
            - pkg: mealjot/server/dev
              desc: stand-ins belong to the dev entry point and to tests
            - pkg: github.com/alicebob/miniredis
              desc: stand-ins belong to the dev entry point and to tests
            - pkg: github.com/go-chi/cors
              desc: only the browser preview needs CORS
    testifylint:
      # Independent assertions on one result should all be reported.
      disable: [require-error, float-compare]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [mealjot/server]
