name: Android release

on:
  push:
    branches: [main]
    paths:
      - .github/workflows/android-release.yml
      - android/**
      - patches/**
      - src/**
      - app.json
      - babel.config.js
      - index.js
      - metro.config.js
      - package.json
      - package-lock.json
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    # A repository without a server address has nothing to release.
    if: vars.API_URL != ''
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - name: Check out the repository
        uses: actions/checkout@v4

      - name: Set up Java
        uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - name: Set up Node.js
        uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm

      - name: Install packages
        run: npm ci

      - name: Write .env and the keystore
        env:
          API_URL: ${{ vars.API_URL }}
          APP_LINK_HOST: ${{ vars.APP_LINK_HOST }}
          KEYSTORE_BASE64: ${{ secrets.KEYSTORE_BASE64 }}
        run: |
          printf 'API_URL=%s\nAPP_LINK_HOST=%s\n' "$API_URL" "$APP_LINK_HOST" > .env
          base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"

      - name: Build the APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_WETSIDE_VERSION_CODE: ${{ github.run_number }}
          ORG_GRADLE_PROJECT_WETSIDE_KEYSTORE_FILE: ${{ runner.temp }}/release.keystore
          ORG_GRADLE_PROJECT_WETSIDE_KEYSTORE_PASSWORD: ${{ secrets.KEYSTORE_PASSWORD }}
          ORG_GRADLE_PROJECT_WETSIDE_KEY_ALIAS: ${{ secrets.KEY_ALIAS }}
          ORG_GRADLE_PROJECT_WETSIDE_KEY_PASSWORD: ${{ secrets.KEY_PASSWORD }}
        run: ./gradlew assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Upload the APK
        uses: actions/upload-artifact@v4
        with:
          name: wetside-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
