#!/bin/sh
# Runs Mosquitto, and reloads it within a second of a change to the passwords or the certificate.
#
# Usage: start.sh INPUT_DIRECTORY BROKER_USER, in an empty working directory. Mosquitto runs on
# copies, so no input changes its owner. INPUT_DIRECTORY holds:
#   mosquitto/   this directory
#   passwords/   device-passwords, which the worker writes
#   secrets/     the operator's certificate.pem and private-key.pem, if there are any
#   proxy/       otherwise Caddy's data, with its certificate for $DOMAIN
set -eu
input_directory=$1
broker_user=$2
umask 077

copy_if_changed() {
  [ -f "$1" ] && ! cmp -s "$1" "secrets/$2" || return 0
  # Chained, because `set -e` has no effect in the reload loop and a partial copy must not be loaded.
  cp "$1" secrets/copy &&
    chown "$broker_user" secrets/copy &&
    mv secrets/copy "secrets/$2" &&
    has_changed=true
}

copy_inputs() {
  has_changed=false
  copy_if_changed "$input_directory/passwords/device-passwords" device-passwords
  certificate=$input_directory/secrets/certificate.pem
  private_key=$input_directory/secrets/private-key.pem
  if [ ! -f "$certificate" ]; then
    # Caddy has a directory for each issuer. The newest certificate is the one that it serves.
    certificate=$(ls -t "$input_directory"/proxy/caddy/certificates/*/"$DOMAIN/$DOMAIN.crt" 2>/dev/null | head -n 1)
    private_key=${certificate%.crt}.key
  fi
  copy_if_changed "$certificate" certificate.pem
  copy_if_changed "$private_key" private-key.pem
}

rm -rf secrets
mkdir secrets
cp -R "$input_directory"/mosquitto/* .
mosquitto_passwd -b -c secrets/server-passwords server "$MQTT_SERVER_PASSWORD"
touch secrets/device-passwords
chown -R "$broker_user" .

copy_inputs
until [ -f secrets/certificate.pem ] && [ -f secrets/private-key.pem ]; do
  echo "Waiting for secrets/mosquitto/certificate.pem, or for the proxy's certificate for '$DOMAIN'."
  sleep 2
  copy_inputs
done

# exec keeps this shell's process id, so $$ is Mosquitto's.
while sleep 1 && kill -0 $$; do
  # A failed copy is repeated in the next iteration.
  copy_inputs || true
  if $has_changed; then kill -HUP $$; fi
done &
trap '' HUP
exec mosquitto -c mosquitto.conf
