name: iOS

on:
  push:
    branches: [main]
  pull_request:
    paths: [app/ios/**, app/Gemfile, package-lock.json, .github/workflows/ios.yml]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          working-directory: app
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: app/ios
      # For a device, since ML Kit has no build for the simulator on Apple silicon.
      - name: Build the release, unsigned
        working-directory: app/ios
        run: >
          xcodebuild build -quiet -workspace Workplace.xcworkspace -scheme Workplace
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
