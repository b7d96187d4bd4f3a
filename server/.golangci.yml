version: '2'
linters:
  enable:
    [
      bodyclose,
      errorlint,
      gocritic,
      misspell,
      modernize,
      nilerr,
      testifylint,
      unconvert,
      usetesting,
    ]
  settings:
    errcheck:
      exclude-functions: ['(*github.com/coder/websocket.Conn).CloseNow']
    testifylint:
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [kavua/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
run:
  build-tags: [faults]
  allow-parallel-runners: true
