appId: app.turnout
name: Schedule a match and share it
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- runFlow: steps/schedule-match.yaml
- scrollUntilVisible:
    element: Share
    centerElement: true
- tapOn: Share
- runFlow: steps/expect-share-sheet.yaml
