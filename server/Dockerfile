FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /out/sideout ./cmd/sideout && mkdir /out/uploads

# The base image holds the CA certificates that SMTP, PostgreSQL and Redis over TLS need.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/sideout /sideout
COPY --from=build --chown=nonroot:nonroot /out/uploads /var/lib/sideout/uploads
ENV UPLOAD_DIRECTORY=/var/lib/sideout/uploads
VOLUME /var/lib/sideout/uploads
EXPOSE 8080
ENTRYPOINT ["/sideout"]
