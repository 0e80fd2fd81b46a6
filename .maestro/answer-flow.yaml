appId: app.turnout
name: Answer, and change the answer
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- runFlow: steps/schedule-match.yaml
- tapOn: Going
- assertVisible: 1 of \d+ confirmed
- launchApp
- assertVisible: 1 of \d+ confirmed
- tapOn: Not going
- assertVisible: 0 of \d+ confirmed
