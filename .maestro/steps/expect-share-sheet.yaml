appId: app.turnout
---
- runFlow:
    when:
      platform: iOS
    commands:
      - assertVisible:
          id: ActivityListView
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible:
          id: .*:id/resolver_list
