#!/bin/sh
# An Xcode build phase. ENVFILE selects the file as react-native-config does.
[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.." || exit 1

env_file="${ENVFILE:-.env}"
if ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must use HTTPS in a release" >&2
  exit 1
fi
