appId: app.turnout
name: Sign up and create a team
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- launchApp
- assertVisible: Thursday FC, switch team
- tapOn: Team
- assertVisible: .*Flow Manager.*
