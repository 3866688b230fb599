name: Install Node packages
description: Installs Node, npm 11 and the locked packages.
runs:
  using: composite
  steps:
    - uses: actions/setup-node@v4
      with:
        node-version: '20.20'
        cache: npm
    - run: npm install --global npm@11 && npm ci
      shell: bash
