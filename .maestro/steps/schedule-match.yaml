appId: app.turnout
---
- tapOn: Schedule match
- assertVisible: New match
- inputText: Riverside
- tapOn: Save
- assertVisible: 0 of \d+ confirmed
