FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN CI=true npm run build

# The bundle holds all of its dependencies.
FROM node:24-bookworm-slim
COPY --from=build /source/dist /opt/earthworks-log
RUN ln -s /opt/earthworks-log/server/earthworks-log.mjs /usr/local/bin/earthworks-log \
  && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["earthworks-log"]
