#!/bin/sh
# Xcode build phase: applies the settings that depend on the configuration or on optional files.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the dev server use cleartext HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ -z "$UNSAID_SERVER_HOST" ]; then
  echo "error: A release build requires UNSAID_SERVER_HOST." >&2
  exit 1
fi

firebase_config_path="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase_config_path" ]; then
  cp "$firebase_config_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
