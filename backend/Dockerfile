# Build from the repository's root: docker build -f backend/Dockerfile -t hanken .
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc .swcrc ./
COPY contract/package.json contract/
COPY sheets/package.json sheets/
COPY catalog/package.json catalog/
COPY backend/package.json backend/
RUN npm ci --ignore-scripts

COPY contract contract
COPY sheets sheets
COPY catalog catalog
COPY backend backend
# --legacy-peer-deps lets the pruning take Prisma's tools and TypeScript, the client's optional peers.
RUN npm run generate --workspace backend \
  && npm run build \
  && npm prune --omit=dev --legacy-peer-deps --ignore-scripts \
  && npm pkg set "scripts.catalog=node --conditions=built backend/dist/cli.js catalog" \
    "scripts.moderate=node --conditions=built backend/dist/cli.js moderate"

FROM node:20-bookworm-slim
ENV NODE_ENV=production MEDIA_DIR=/data/media
WORKDIR /app
COPY --from=build /app ./
RUN install -d -o node -g node $MEDIA_DIR
USER node
VOLUME /data/media
EXPOSE 3001
HEALTHCHECK --start-period=20s \
  CMD node -e "fetch('http://127.0.0.1:${BACKEND_PORT:-3001}/health/ready').then(r => process.exit(r.ok ? 0 : 1))"
CMD ["node", "--conditions=built", "--enable-source-maps", "backend/dist/main.js"]
