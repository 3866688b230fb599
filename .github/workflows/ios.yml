name: Build iOS

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/install-node-packages
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: bundle exec pod install
        working-directory: ios
      - name: Build an unsigned archive
        working-directory: ios
        run: |
          xcodebuild archive -workspace Stackhand.xcworkspace -scheme Stackhand \
            -destination generic/platform=iOS -archivePath build/Stackhand.xcarchive \
            CODE_SIGNING_ALLOWED=NO
          tar -czf build/Stackhand.xcarchive.tar.gz -C build Stackhand.xcarchive
      - uses: actions/upload-artifact@v4
        with:
          name: stackhand-ios
          path: ios/build/Stackhand.xcarchive.tar.gz
