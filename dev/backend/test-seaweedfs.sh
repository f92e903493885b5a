#!/usr/bin/env bash
# Runs the photo tests against a temporary SeaweedFS server that checks request
# signatures. It needs `weed` on PATH and eight free ports from FIRST_PORT.
set -euo pipefail

first_port=${FIRST_PORT:-8330}
root_directory=$(cd "$(dirname "$0")/../.." && pwd)
data_directory=$(mktemp -d)

export TEST_S3_ENDPOINT=http://127.0.0.1:$first_port
export TEST_S3_ACCESS_KEY_ID=test-access-key TEST_S3_SECRET_ACCESS_KEY=test-secret-key

# Each test has its own bucket, and each bucket takes several volumes.
AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
  weed server -dir="$data_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.volumeSizeLimitMB=16 -volume.max=500 -volume.preStopSeconds=0 \
  -s3 -s3.port.iceberg=0 \
  -s3.port="$first_port" -s3.port.grpc=$((first_port + 1)) \
  -master.port=$((first_port + 2)) -master.port.grpc=$((first_port + 3)) \
  -volume.port=$((first_port + 4)) -volume.port.grpc=$((first_port + 5)) \
  -filer.port=$((first_port + 6)) -filer.port.grpc=$((first_port + 7)) \
  >"$data_directory/weed.log" 2>&1 &
weed_pid=$!
trap 'kill "$weed_pid"; wait "$weed_pid" || true; rm -r "$data_directory"' EXIT

if ! curl --silent --output /dev/null --retry 60 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT"; then
  cat "$data_directory/weed.log" >&2
  exit 1
fi
go -C "$root_directory/server" test -count=1 -v ./internal/photo
