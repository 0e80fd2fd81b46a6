appId: app.turnout
name: Make a flyer, save it and share it
---
- runFlow: steps/sign-up.yaml
- runFlow: steps/create-team.yaml
- runFlow: steps/schedule-match.yaml
- scrollUntilVisible:
    element: Flyer
    centerElement: true
- tapOn: Flyer
- assertVisible: .* flyer for the match against Riverside
- tapOn: Save
- assertVisible: Flyer saved to your gallery
- tapOn: Share
- runFlow: steps/expect-share-sheet.yaml
