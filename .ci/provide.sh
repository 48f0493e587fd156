# Sourced by .ci/run: makes sure of Chromium and PostgreSQL's server, from Debian's packages.

missing=()
node --input-type=module -e "import { findChromium } from './scripts/find-chromium.js'; process.exit(findChromium() ? 0 : 1)" ||
  missing+=(chromium)
command -v initdb >/dev/null || compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || missing+=(postgresql)

install_as_root() {
  "$@" apt-get update -qq
  "$@" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${missing[@]}" >/dev/null
}

# Anyone may download packages and unpack them, and both programs run from wherever they lie.
unpack_into() {
  local root=$1/root package
  mkdir -p "$1"/{lists,archives}/partial "$root"
  local apt=(apt-get -qq -o "Dir::State::lists=$1/lists" -o "Dir::Cache=$1" -o Debug::NoLocking=1)
  "${apt[@]}" update
  "${apt[@]}" install -y --download-only --no-install-recommends "${missing[@]}"
  for package in "$1"/archives/*.deb; do dpkg-deb -x "$package" "$root"; done

  PATH=$PATH$(printf ':%s' "$root"/usr/lib/postgresql/*/bin "$root/usr/lib/chromium")
  LD_LIBRARY_PATH=$(printf '%s:' "$root"/{,usr/}lib/*-linux-gnu{,/pulseaudio})${LD_LIBRARY_PATH:-$root/usr/lib}
  export LD_LIBRARY_PATH
  if [ -d "$root/etc/fonts" ]; then
    # The font library looks for fonts/ under XDG_DATA_HOME.
    export FONTCONFIG_PATH=$root/etc/fonts XDG_DATA_HOME=$root/usr/share
  fi
}

if [ ${#missing[@]} -gt 0 ]; then
  echo "Installing ${missing[*]}"
  if [ "$(id -u)" = 0 ]; then
    install_as_root
  elif sudo -n true 2>/dev/null; then
    install_as_root sudo
  else
    unpack_into "$scratch/packages"
  fi
fi
