name: Checks

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  checks:
    runs-on: ubuntu-24.04
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - name: Install fonts for the Chinese screens
        run: sudo apt-get update && sudo apt-get install -y fonts-noto-cjk
      - run: .ci/run
      - uses: actions/upload-artifact@v5
        if: failure()
        with:
          name: screenshots
          path: e2e/screenshots
