#!/usr/bin/env bash
# Checks and tests both Go modules. The tests need PostgreSQL and Redis; see
# server/README.md.
set -euo pipefail

root_directory=$(cd "$(dirname "$0")/.." && pwd)
linter=$(go -C "$root_directory/server/tools" tool -n golangci-lint)

check_module() {
  cd "$root_directory/$1"
  local unformatted_files
  unformatted_files=$(gofmt -l .)
  if [[ -n $unformatted_files ]]; then
    printf 'Run gofmt -w in %s on:\n%s\n' "$1" "$unformatted_files" >&2
    return 1
  fi
  go mod tidy -diff
  go vet ./...
  "$linter" run --config "$root_directory/server/.golangci.yml" ./...
  # -p and -parallel keep the tests below PostgreSQL's default of 100 connections.
  go test -race -p 2 -parallel 4 ./...
}

check_module server
check_module dev/standins
