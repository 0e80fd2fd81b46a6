appId: app.turnout
---
- tapOn: Create team
- assertVisible: New team
- inputText: Thursday FC
- pressKey: Enter
- tapOn: Create team
- assertVisible: No upcoming match
