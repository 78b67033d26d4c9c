#!/usr/bin/env bash
# Runs a command with TEST_S3_URL naming a throwaway SeaweedFS on loopback.
set -euo pipefail

prefix=${XDG_CACHE_HOME:-$HOME/.cache}/workplace/seaweedfs
PATH=$PATH:$prefix/bin
if ! command -v weed >/dev/null; then
  if ! command -v micromamba >/dev/null; then
    echo 'Put SeaweedFS (weed) on the PATH, or micromamba, which can install it.' >&2
    exit 1
  fi
  micromamba create -q -y -p "$prefix" -c conda-forge seaweedfs
fi

folder=$(mktemp -d)
read -r -a ports < <(node -e "
  const servers = Array.from({length: 8}, () => net.createServer().listen(0, '127.0.0.1'));
  Promise.all(servers.map(server => events.once(server, 'listening'))).then(() => {
    console.log(servers.map(server => server.address().port).join(' '));
    servers.forEach(server => server.close());
  });")
export TEST_S3_URL="http://127.0.0.1:${ports[6]}/media" TEST_S3_KEY=workplace-test
cat >"$folder/s3.json" <<JSON
{"identities": [{"name": "test", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{"accessKey": "$TEST_S3_KEY", "secretKey": "$TEST_S3_KEY"}]}]}
JSON

weed -logtostderr=true server -dir="$folder" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port="${ports[0]}" -master.port.grpc="${ports[1]}" -master.volumeSizeLimitMB=64 \
  -volume.port="${ports[2]}" -volume.port.grpc="${ports[3]}" -volume.max=32 \
  -filer.port="${ports[4]}" -filer.port.grpc="${ports[5]}" -filer.localSocket="$folder/filer.sock" \
  -s3 -s3.port="${ports[6]}" -s3.port.grpc="${ports[7]}" -s3.port.iceberg=0 \
  -s3.localSocket="$folder/s3.sock" -s3.config="$folder/s3.json" >"$folder/log" 2>&1 &
weed=$!
disown
trap 'kill -9 "$weed"; rm -rf "$folder"' EXIT

# Making the bucket is also the wait for the store.
node --input-type=module -e "
  import {AwsClient} from 'aws4fetch';
  const {TEST_S3_URL: url, TEST_S3_KEY: key} = process.env;
  const client = new AwsClient({accessKeyId: key, secretAccessKey: key, service: 's3'});
  for (let tries = 0; tries < 240; tries++) {
    if ((await client.fetch(url, {method: 'PUT'}).catch(() => ({}))).ok) process.exit(0);
    await new Promise(resolve => setTimeout(resolve, 500));
  }
  process.exit(1);" || { tail -n 30 "$folder/log" >&2; exit 1; }
"$@"
