appId: app.turnout
name: Answer without a signal
# Maestro can switch airplane mode only on Android.
tags:
  - android
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- runFlow: steps/schedule-match.yaml
- setAirplaneMode: enabled
- tapOn: Going
- assertVisible: 1 of \d+ confirmed
- assertVisible: Offline – changes pending
- launchApp
- assertVisible: 1 of \d+ confirmed
- assertVisible: Offline – changes pending
- setAirplaneMode: disabled
- extendedWaitUntil:
    notVisible: Offline.*
    timeout: 60000
- assertVisible: 1 of \d+ confirmed
