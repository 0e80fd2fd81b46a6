appId: app.turnout
name: Record a result
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- runFlow: steps/schedule-match.yaml
- tapOn: .*Riverside.*
- tapOn: More
- tapOn: Record Result
- tapOn:
    text: Increase Score of Thursday FC
    repeat: 2
- tapOn: Increase Score of Riverside
- tapOn: Save result
- tapOn: Save anyway
- assertVisible: Result saved
- assertVisible: .*Thursday FC.*2.*1.*Riverside.*
- tapOn: Not now
- tapOn: More
- assertVisible: Correct result
