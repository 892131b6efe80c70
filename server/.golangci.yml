version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - exhaustive
    - godox
    - intrange
    - nilerr
    - nolintlint
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - usestdlibvars
    - usetesting

  exclusions:
    presets:
      - std-error-handling

  settings:
    exhaustive:
      default-signifies-exhaustive: true
    testifylint:
      disable:
        - require-error

    # Imports run one way: cmd, dev → app → httpapi, jobs, realtime, notification → service → database, rules, api.
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/apptest/**', '!**/logotest/**', '!$test']
          deny:
            - { pkg: sideout/dev, desc: production code never imports development tooling }
            - { pkg: github.com/alicebob/miniredis, desc: the in-process Redis is development tooling }
            - { pkg: github.com/emersion/go-smtp, desc: the SMTP server is development tooling }
            - { pkg: github.com/go-chi/cors, desc: only the browser preview needs CORS }
            - { pkg: github.com/stretchr/testify, desc: assertions belong in tests }
        transports:
          files: ['**/internal/{httpapi,jobs,realtime,notification}/**', '!$test']
          deny:
            - { pkg: sideout/internal/app, desc: app wires this package }
            - { pkg: sideout/internal/database, desc: reach the database through service }
        service:
          files: ['**/internal/service/**', '!$test']
          deny:
            - { pkg: sideout/internal/app, desc: app wires service }
            - { pkg: sideout/internal/httpapi, desc: httpapi calls service }
            - { pkg: sideout/internal/jobs, desc: jobs calls service }
            - { pkg: sideout/internal/mail, desc: service declares its own mail interface }
            - { pkg: sideout/internal/notification, desc: service declares Notifier }
            - { pkg: sideout/internal/realtime, desc: service declares Broadcaster }
        foundations:
          files: ['**/server/api/**', '**/internal/{config,database,filestore,geo,mail,rules}/**', '!$test']
          deny:
            - { pkg: sideout/internal/app, desc: this package is below app }
            - { pkg: sideout/internal/httpapi, desc: this package is below httpapi }
            - { pkg: sideout/internal/jobs, desc: this package is below jobs }
            - { pkg: sideout/internal/notification, desc: this package is below notification }
            - { pkg: sideout/internal/realtime, desc: this package is below realtime }
            - { pkg: sideout/internal/service, desc: this package is below service }
        pure-rules:
          files: ['**/internal/rules/**', '!$test']
          deny:
            - { pkg: sideout/internal/database, desc: rules does no I/O }
            - { pkg: github.com/jackc/pgx, desc: rules does no I/O }
            - { pkg: net, desc: rules does no I/O }
            - { pkg: os, desc: rules does no I/O }

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - sideout

issues:
  max-same-issues: 0
  max-issues-per-linter: 0
