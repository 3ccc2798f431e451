#!/usr/bin/env bash
# Usage: scripts/test-citus.sh [vitest's arguments]
# Runs the API tests on a throwaway coordinator with two workers, on three ports from CITUS_PORT.
# With no arguments, it first tests transactions, and the upgrade of a database that is already sharded.
# It needs Citus installed in the PostgreSQL whose pg_config is on PATH.
set -euo pipefail
cd "$(dirname "$0")/../packages/api"

bin=$(pg_config --bindir)
cluster=$(mktemp -d)
first=${CITUS_PORT:-9700}
ports=("$first" $((first + 1)) $((first + 2)))

# PostgreSQL refuses to run as root.
as_owner=(env)
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner=(runuser -u postgres --)
fi
on_node() { (cd / && "${as_owner[@]}" "$bin/$2" -D "$cluster/$1" "${@:3}" >/dev/null); }
trap 'for port in "${ports[@]}"; do on_node "$port" pg_ctl stop --mode=immediate || true; done; rm -rf "$cluster"' EXIT

for port in "${ports[@]}"; do
  on_node "$port" initdb --username=postgres --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync
  on_node "$port" pg_ctl start --log="$cluster/$port.log" -o "-p $port -k $cluster -c fsync=off \
    -c max_connections=300 -c shared_preload_libraries=citus -c citus.shard_count=2"
done

url() { echo "postgres://postgres@127.0.0.1:$1/postgres"; }
TEST_POSTGRES_URL=$(url "$first")
TEST_CITUS_WORKERS="$(url "${ports[1]}") $(url "${ports[2]}")"
export TEST_POSTGRES_URL TEST_CITUS_WORKERS

if [ $# = 0 ]; then
  (cd ../db && npx vitest run src/in-campaign.test.ts)
  (cd ../../apps/nextjs && npx vitest run src/releases --testNamePattern="on Citus")
fi
npx vitest run "$@"
