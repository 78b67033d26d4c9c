name: Android

on:
  push:
    branches: [main]
  pull_request:
    paths: [app/android/**, app/app.json, package-lock.json, .github/workflows/android.yml]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build the release, signed if the repository has a key
        working-directory: app/android
        env:
          KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ORG_GRADLE_PROJECT_WORKPLACE_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ORG_GRADLE_PROJECT_WORKPLACE_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_WORKPLACE_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
          ORG_GRADLE_PROJECT_WORKPLACE_BUILD_NUMBER: ${{ github.run_number }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            export ORG_GRADLE_PROJECT_WORKPLACE_KEYSTORE="$RUNNER_TEMP/release.keystore"
            base64 --decode <<< "$KEYSTORE_BASE64" > "$ORG_GRADLE_PROJECT_WORKPLACE_KEYSTORE"
          fi
          ./gradlew assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
      - uses: actions/upload-artifact@v5
        with:
          name: android
          path: app/android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
