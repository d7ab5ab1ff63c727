#!/bin/sh
# apt-install.sh "SERVICE..." PACKAGE...
# Debian starts a server as soon as it is installed, and again at each boot. Tests start their own.
set -eu
services=$1
shift

policy=/usr/sbin/policy-rc.d
if [ ! -e $policy ]; then
  trap 'rm -f $policy' EXIT
  trap 'exit 1' HUP INT TERM
  printf '#!/bin/sh\nexit 101\n' >$policy
  chmod +x $policy
fi

export DEBIAN_FRONTEND=noninteractive
apt-get update || echo 'Going on with the package lists as they are.' >&2
apt-get install -y --no-install-recommends -o DPkg::Lock::Timeout=300 "$@"
for service in $services; do
  if [ -e "/etc/init.d/$service" ]; then update-rc.d "$service" disable; fi
done
