#!/bin/sh
# The Bible and the fonts are never committed, so each build copies them in.
set -e
cd "$SRCROOT/.."
[ "$CONFIGURATION" = Release ] && step=completeData || step=data
PATH="$(dirname "$NODE_BINARY"):$PATH" "$NODE_BINARY" scripts/with.mjs "$step"
fonts=node_modules/@expo-google-fonts/noto-sans-kr
cp data/build/bible.db data/build/bible.json \
  "$fonts/400Regular/NotoSansKR_400Regular.ttf" "$fonts/700Bold/NotoSansKR_700Bold.ttf" \
  "$CONFIGURATION_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
