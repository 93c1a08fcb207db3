name: tepore

x-server: &server
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  restart: unless-stopped
  init: true
  # Unlike the default driver, this one rotates its files.
  logging: &logging { driver: local }
  env_file: .env
  environment:
    DATABASE_URL: postgresql://tepore:${POSTGRES_PASSWORD:?}@postgres/tepore
    REDIS_URL: redis://redis:6379/0
    MQTT_URL: mqtt://server:${MQTT_SERVER_PASSWORD:?}@mosquitto:1883
    PUBLIC_URL: ${PUBLIC_URL:-${DOMAIN:+https://$DOMAIN}}
    MAIL_SENDER: ${MAIL_SENDER:-Tepore <tepore@$DOMAIN>}
    BROKER_PASSWORD_FILE: /var/lib/tepore/device-passwords
  volumes:
    - ./secrets/push:/run/push:ro
    - broker-passwords:/var/lib/tepore
  ulimits:
    nofile: 65536
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }
    mosquitto: { condition: service_started }

# The development, test and benchmark stacks run the `command` of each server service below.
services:
  migrate:
    <<: *server
    command: flask --app tepore.app db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    command: gunicorn --config gunicorn.conf.py
    # Loopback only, for an operator's own proxy on this host.
    ports: ['127.0.0.1:8000:8000']
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://localhost:8000/ready')"

  worker:
    <<: *server
    command: celery --quiet --app tepore.worker worker --concurrency 8 --without-gossip --without-mingle --without-heartbeat

  beat:
    <<: *server
    command: celery --quiet --app tepore.worker beat

  ack-consumer: &consumer
    <<: *server
    command: flask --app tepore.app consume ack --ready-file /tmp/ready
    tmpfs: /tmp
    healthcheck:
      test: test -e /tmp/ready

  telemetry-consumer:
    <<: *consumer
    command: flask --app tepore.app consume telemetry --ready-file /tmp/ready

  inventory-consumer:
    <<: *consumer
    command: flask --app tepore.app consume inventory --ready-file /tmp/ready

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: tepore
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username tepore
      interval: 5s
      retries: 12

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save "" --appendonly no

  mosquitto:
    image: eclipse-mosquitto:2.0
    restart: unless-stopped
    logging: *logging
    # The image's own entry point would take ownership of every mounted file.
    entrypoint: sh /input/mosquitto/start.sh /input mosquitto
    working_dir: /broker
    tmpfs: /broker
    environment:
      MQTT_SERVER_PASSWORD: ${MQTT_SERVER_PASSWORD:?}
      DOMAIN: ${DOMAIN:-}
    ports: ['8883:8883']
    volumes:
      - ./mosquitto:/input/mosquitto:ro
      - ./secrets/mosquitto:/input/secrets:ro
      - broker-passwords:/input/passwords:ro
      - proxy-data:/input/proxy:ro
    ulimits:
      nofile: 65536

  # Obtains and renews the certificate for DOMAIN, which the broker also serves.
  proxy:
    profiles: [proxy]
    image: caddy:2
    restart: unless-stopped
    logging: *logging
    command: caddy reverse-proxy --from ${DOMAIN:-} --to api:8000
    ports: ['80:80', '443:443']
    volumes:
      - proxy-data:/data

volumes:
  postgres-data:
  broker-passwords:
  proxy-data:
