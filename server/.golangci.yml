version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - nilerr
    - nolintlint
    - unconvert
    - usestdlibvars

formatters:
  enable:
    - gofmt

run:
  allow-parallel-runners: true
