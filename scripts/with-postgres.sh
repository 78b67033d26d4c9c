#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback.
set -euo pipefail

find_bin() { ls -d /usr/lib/postgresql/*/bin 2>/dev/null | tail -n 1 || true; }
if [ -z "$(find_bin)" ] && ! command -v initdb >/dev/null; then
  apt-get update && DEBIAN_FRONTEND=noninteractive apt-get install -y postgresql
fi
bin=$(find_bin)
bin=${bin:-$(dirname "$(command -v initdb)")}

folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { process.stdout.write(String(s.address().port)); s.close(); })")
owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && ${owner[@]+"${owner[@]}"} "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl stop -m immediate; rm -rf "$folder"' EXIT

postgres_tool initdb -U postgres -A trust -E UTF8 --no-locale --no-sync
postgres_tool pg_ctl start -w -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300"
# For tests that restart it.
export TEST_PG_CTL="${owner[*]-} $bin/pg_ctl -D $folder/data -l $folder/log"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
