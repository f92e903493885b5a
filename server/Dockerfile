FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /wetside ./cmd/wetside

# The migrations, the catalogue and the pages are embedded in the binary.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /wetside /usr/local/bin/wetside
ENV HTTP_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["wetside"]
CMD ["serve"]
