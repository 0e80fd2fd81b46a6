appId: app.turnout
---
- launchApp:
    clearState: true
    clearKeychain: true
# A debug build first has to load its code from Metro.
- extendedWaitUntil:
    visible: Create account
    timeout: 120000
- tapOn: Create account
- assertVisible: Sign up
# A field has the same name as the label above it.
- tapOn:
    text: Name
    index: 1
- inputText: Flow Manager
- pressKey: Enter
- inputText: flow-${Date.now()}@turnout.example
- pressKey: Enter
- inputRandomText:
    length: 20
- tapOn: Create account
- assertVisible: Running a team\?
