FROM node:24-slim AS source
WORKDIR /app
COPY . .

FROM source AS build
RUN npm ci --workspace @dailies/server --workspace @dailies/web
RUN npm run build --workspace @dailies/server --workspace @dailies/web

# The bundle loads sharp, pdfkit, fonts and the theme from node_modules at run time.
FROM source AS dependencies
RUN npm ci --omit=dev --workspace @dailies/server

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
COPY --from=dependencies /app/node_modules /app/node_modules
COPY --from=build /app/packages/theme /app/packages/theme
COPY --from=build /app/apps/web/dist /app/apps/web/dist
COPY --from=build /app/apps/server/dist /app/apps/server/dist
COPY --from=build /app/apps/server/package.json /app/apps/server/package.json
WORKDIR /app/apps/server
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "dist/js/main.js"]
