#!/bin/sh
# Xcode build phase. In the Release configuration, requires an HTTPS API_URL and removes the
# cleartext exception that debug builds need for Metro and the local API.
set -eu

if [ "$CONFIGURATION" != "Release" ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^(export +)?API_URL *= *['\"]?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a release build" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
