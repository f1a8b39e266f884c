# Settings come from a .env file beside this one: see docs/server/deployment.md.
name: salon

services:
  salon:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://salon:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/salon
    ports:
      # For the reverse proxy that holds the certificate.
      - 127.0.0.1:8080:8080
    volumes:
      - media:/data
    stop_grace_period: 40s
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: salon
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=salon]
      interval: 5s
      retries: 12

volumes:
  database:
  media:
