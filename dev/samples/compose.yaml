x-restart: &restart
  restart: unless-stopped

services:
  wiki:
    <<: *restart
    image: wiki:3.2.0
    ports:
      - "8080:3000"
    environment:
      DB_HOST: database
      DB_PASSWORD: ${DB_PASSWORD}
    depends_on: [database]

  database:
    <<: *restart
    image: postgres:17
    volumes:
      - wiki-data:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready"]
      interval: 10s
      retries: 5

volumes:
  wiki-data:
