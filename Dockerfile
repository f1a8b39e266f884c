FROM node:24-bookworm-slim AS build
WORKDIR /src
COPY . .
# Packing builds the server, the web app and the console.
RUN npm ci --ignore-scripts && mkdir /package && npm pack --pack-destination /package

FROM node:24-bookworm-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /package /package
RUN npm install --ignore-scripts --no-audit --no-fund /package/*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
ENV PATH=/app/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:8080/readyz').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["salon"]
CMD ["serve", "--host", "0.0.0.0", "--port", "8080", "--data", "/data"]
