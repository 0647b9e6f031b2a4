# Installs and starts the programs that .ci/run needs.

TOOLS_DIRECTORY=${XDG_CACHE_HOME:-$HOME/.cache}/twofoil-ci
export PATH=$TOOLS_DIRECTORY/bin:$PATH
service_pids=()

install_system_packages() {
  local packages=()
  command -v chromium >/dev/null || packages+=(chromium)
  command -v curl >/dev/null || packages+=(curl)
  command -v gcc >/dev/null || packages+=(build-essential)
  command -v pg_ctlcluster >/dev/null || packages+=(postgresql)
  command -v redis-server >/dev/null || packages+=(redis-server)
  [ ${#packages[@]} -gt 0 ] || return 0
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}"
}

install_conda_packages() {
  [ -x "$TOOLS_DIRECTORY/bin/weed" ] ||
    micromamba create -y -q -p "$TOOLS_DIRECTORY" -c conda-forge \
      golangci-lint=2.12.2 seaweedfs=4.18 mailpit=1.30.1
}

wait_until() {
  for _ in $(seq 120); do
    "$@" >/dev/null 2>&1 && return 0
    sleep 1
  done
  echo "Timed out after 120 s waiting for: $*" >&2
  return 1
}

start_databases() {
  pg_isready -q || pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | tail -n 1)" main start
  wait_until pg_isready
  psql postgres -c '' 2>/dev/null || su postgres -c "createuser --superuser $(id -un)"

  redis-cli ping >/dev/null 2>&1 || redis-server --daemonize yes --bind 127.0.0.1 --save ''
  wait_until redis-cli ping
}

# SeaweedFS and Mailpit stand for the production object storage and SMTP server.
start_test_services() {
  service_data_directory=$(mktemp -d)
  export TEST_S3_ENDPOINT=http://127.0.0.1:9130 TEST_S3_ACCESS_KEY=ci TEST_S3_SECRET_KEY=ci-secret
  export TEST_SMTP_ADDRESS=127.0.0.1:9225 TEST_MAILPIT_URL=http://127.0.0.1:9226

  AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_KEY \
    weed server -dir="$service_data_directory" -ip=127.0.0.1 -disableHttp -master.telemetry=false \
    -master.volumeSizeLimitMB=1024 -volume.max=0 -master.port=9110 -master.port.grpc=9111 \
    -volume.port=9115 -volume.port.grpc=9116 -filer.port=9120 -filer.port.grpc=9121 \
    -s3 -s3.port=9130 -s3.port.grpc=9131 -s3.port.iceberg=0 \
    >"$service_data_directory/seaweedfs.log" 2>&1 &
  service_pids+=($!)

  mailpit --smtp "$TEST_SMTP_ADDRESS" --listen 127.0.0.1:9226 --disable-version-check \
    --smtp-disable-rdns >"$service_data_directory/mailpit.log" 2>&1 &
  service_pids+=($!)

  wait_until curl --silent "$TEST_S3_ENDPOINT"
  wait_until curl --silent --fail "$TEST_MAILPIT_URL/livez"
}

# SeaweedFS takes 30 s to obey SIGTERM, and its data is thrown away.
stop_test_services() {
  [ ${#service_pids[@]} -gt 0 ] || return 0
  kill -KILL "${service_pids[@]}" || true
  wait "${service_pids[@]}" 2>/dev/null || true
  rm -rf "$service_data_directory"
}
