name: hanken

x-backend: &backend
  build:
    context: .
    dockerfile: backend/Dockerfile
  init: true
  # Named one by one, so that the phone's signing keys in .env stay out of the containers.
  environment:
    DATABASE_URL: postgresql://hanken:${POSTGRES_PASSWORD:?set it in .env}@database:5432/hanken
    JWT_SECRET: ${JWT_SECRET:?set it in .env}
    SMTP_URL: ${SMTP_URL:?set it in .env}
    MAIL_FROM: ${MAIL_FROM:?set it in .env}
    # The API's port is open to this host alone, so a proxy always stands in front.
    TRUSTED_PROXIES: ${TRUSTED_PROXIES:-1}
    CLIENT_LIMIT_SCALE: ${CLIENT_LIMIT_SCALE:-}
    LOG_LEVEL: ${LOG_LEVEL:-}

services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: hanken
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username hanken
      interval: 2s
      retries: 30

  migrate:
    <<: *backend
    command: npm run migrate
    healthcheck:
      disable: true
    depends_on:
      database:
        condition: service_healthy

  api:
    <<: *backend
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:${BACKEND_PORT:-3001}:3001
    volumes:
      - media:/data/media
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
  media:
