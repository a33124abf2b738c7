# Sourced. Makes Debian's PostgreSQL programs available to server/testing/postgresCluster.ts.

# Without root, apt works in a folder of its own and the packages are unpacked there.
unpack_postgres() {
  local home=$1 package
  mkdir -p "$home/lists/partial" "$home/archives/partial"
  local apt=(-o "Dir::State::lists=$home/lists" -o "Dir::Cache=$home" -o Debug::NoLocking=1)
  apt-get "${apt[@]}" update -qq
  package=$(apt-cache "${apt[@]}" depends postgresql | grep -om1 'postgresql-[0-9][0-9]*')
  apt-get "${apt[@]}" install -qq --download-only --reinstall --no-install-recommends "$package" libpq5
  for archive in "$home"/archives/*.deb; do dpkg --extract "$archive" "$home/root"; done
  export POSTGRES_BIN=$home/root/usr/lib/postgresql/${package#postgresql-}/bin
  export LD_LIBRARY_PATH=$home/root/usr/lib/$(uname -m)-linux-gnu${LD_LIBRARY_PATH:+:$LD_LIBRARY_PATH}
}

provide_postgres() {
  if [ -n "${POSTGRES_BIN:-}" ] || compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
    return
  elif [ "$(id -u)" = 0 ]; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql
  else
    unpack_postgres "$PWD/.cache/postgres"
  fi
}
