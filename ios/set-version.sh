#!/bin/sh
# An Xcode build phase: copies the version from package.json into the built Info.plist.
set -e

cd "$SRCROOT/.."
version=$("$NODE_BINARY" --print "require('./package.json').version")
/usr/libexec/PlistBuddy -c "Set :CFBundleShortVersionString $version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
