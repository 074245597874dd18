services:
  dailies:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://dailies:${POSTGRES_PASSWORD}@postgres:5432/dailies
      HOST: 0.0.0.0
      PORT: 3000
    # Loopback only: a reverse proxy on the host terminates TLS.
    ports:
      - 127.0.0.1:3000:3000
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: dailies
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username dailies
      interval: 5s
      retries: 12

volumes:
  postgres-data:
