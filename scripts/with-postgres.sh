#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server on loopback.
set -euo pipefail

bin=$(dirname "$(find /usr/lib/postgresql -name pg_ctl 2>/dev/null | sort -V | tail -n 1 | grep . || command -v pg_ctl)")
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

postgres initdb --auth trust --username postgres --encoding UTF8 --locale C
postgres pg_ctl --wait --log "$folder/log" -o "-p $port -k $folder -c shared_buffers=1GB -c max_connections=200" start
trap 'postgres pg_ctl --mode immediate stop; rm -rf "$folder"' EXIT

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
