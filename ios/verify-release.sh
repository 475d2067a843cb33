#!/bin/sh
# An Xcode build phase: fails a release build that has one of Google's sample ad IDs.
set -e

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
sample_ad_id_prefix=ca-app-pub-3940256099942544
exit_code=0

if grep -q "\"ios_app_id\".*$sample_ad_id_prefix" app.json; then
  echo "error: ios_app_id in app.json is the sample ID (see docs/release.md)." >&2
  exit_code=1
fi
# -s: .env is optional.
if grep -qs "^[^#]*IOS_.*$sample_ad_id_prefix" .env; then
  echo "error: An IOS_ key in .env is a test ad unit (see docs/release.md)." >&2
  exit_code=1
fi
exit $exit_code
