- id: ginger-shot
  name: Ginger Shot
  sourceId: traditional
  tags: [Shot, Spicy, Citrus, Make ahead]
  glass: Shot glass
  servings: 6
  prepMinutes: 10
  ingredients:
    - { name: ginger, amount: 100, unit: g }
    - { name: lemon juice, amount: 75, unit: ml }
    - { name: apple juice, amount: 180, unit: ml, note: Cloudy }
    - { name: honey, amount: 1, unit: tbsp, isOptional: true }
  steps:
    - Scrub the ginger and slice it thinly across the grain, which shortens its fibers. Leave the skin on, and save a few slices for the rims.
    - Blend it with the apple juice and lemon juice on high for 1 minute.
    - Strain through a fine sieve, pressing until the pulp is as dry as sawdust.
    - Stir in the honey if you want less burn, then pour into shot glasses and garnish with the saved slices.
  servingTip: Knock one back before breakfast, with a glass of water standing by.
  info: Expect a rush of heat that fades in half a minute. Plump ginger with tight, shiny skin gives the most juice. The batch keeps for four days, and the white layer that settles is only starch, so shake it back in.
  illustrationSpec:
    colors: ['#F8E88A', '#EBCB4E']
    texture: cloudy
    garnishes: [ginger]

- id: turmeric-shot
  name: Turmeric Shot
  sourceId: traditional
  tags: [Shot, Spiced, Citrus, Make ahead, Plant-based]
  glass: Shot glass
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: fresh turmeric, amount: 40, unit: g }
    - { name: orange juice, amount: 180, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: ginger, amount: 10, unit: g }
    - { name: black pepper, unit: to_taste }
    - { name: orange, amount: 4, unit: slice, note: 'Small wedges, to serve', isOptional: true }
  steps:
    - Put on gloves, then scrub and chop the fresh turmeric and ginger on a plate rather than a wooden board.
    - Blend them with the orange juice and lemon juice for 45 seconds, until it is the color of marigolds.
    - Strain through a metal sieve and rinse the blender at once, before the yellow sets.
    - Pour into shot glasses, grind a little black pepper over each and add an orange wedge.
  servingTip: Bite the orange wedge afterward to clear the earthy aftertaste.
  info: Fresh turmeric tastes of carrot, pepper and orange peel, with none of the dustiness of the powder. Spare shots keep for three days in the refrigerator; use a glass jar, since plastic will stay yellow.
  illustrationSpec:
    colors: ['#FFB81F', '#F28C0C']
    texture: cloudy
    dusting: pepper
    garnishes: [orange-wedge]

- id: wheatgrass-shot
  name: Wheatgrass Shot
  sourceId: traditional
  tags: [Shot, Green, Juice, Plant-based]
  glass: Shot glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: wheatgrass, amount: 50, unit: g }
    - { name: water, amount: 15, unit: ml, note: Cold }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to serve', isOptional: true }
  steps:
    - Snip the wheatgrass well above the soil and rinse it thoroughly. Throw out any tray that shows mold or smells musty.
    - Feed it tips first into a slow juicer, a small bunch at a time.
    - Trickle the water through the machine to flush out the last drops, and pour into a shot glass with the orange wedge.
  servingTip: Drink it within minutes of pressing and chase it with the orange, as juice bars do.
  info: It tastes like a freshly mown lawn, with an unexpectedly sweet finish. A fast centrifugal juicer only shreds the blades; failing a slow one, blend the chopped grass with a little more water and wring it in a cloth.
  illustrationSpec:
    colors: ['#4C9E35', '#1D6424']
    texture: cloudy
    garnishes: [orange-wedge]

- id: beet-shot
  name: Beet Shot
  sourceId: original
  tags: [Shot, Workout, Juice, Plant-based]
  glass: Shot glass
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: beet, amount: 160, unit: g, note: 'Raw, peeled' }
    - { name: tart cherry juice, amount: 30, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: lime, amount: 2, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Grate the beet on the fine side of a box grater into a bowl.
    - Toss it with the lime juice and a pinch of salt and leave for 5 minutes, until juice pools underneath.
    - Gather it in a cheesecloth that you do not mind staining and twist hard over a measuring cup.
    - Stir in the cherry juice, divide between shot glasses and add the lime wedges.
  servingTip: Drink it well chilled before you head out for a run, and bite the lime wedge afterward.
  info: For so small an amount, a grater is quicker than washing a juicer. Sour cherry matches the beet's color and pulls its flavor from soil toward fruit.
  illustrationSpec:
    colors: ['#A8164C', '#620A2E']
    texture: cloudy
    garnishes: [lime-wedge]

- id: apple-cider-vinegar-shot
  name: Apple Cider Vinegar Shot
  sourceId: traditional
  tags: [Shot, Sour, Tonic]
  glass: Shot glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: apple cider vinegar, amount: 2, unit: tsp }
    - { name: apple juice, amount: 45, unit: ml, note: Cold }
    - { name: honey, amount: 0.5, unit: tsp }
    - { name: ground cinnamon, unit: to_taste }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Work a small pinch of cinnamon into the honey in a cup, so that it cannot float as dry dust.
    - Stir in the vinegar until the honey has thinned and dissolved.
    - Add the apple juice, pour into a shot glass and set the apple slice on the rim.
  servingTip: Have it with a meal, and rinse your mouth with water afterward to spare your teeth.
  info: This tastes like a very sharp bite of apple pie. Never drink the vinegar straight, as it can burn the throat; the juice is there to dilute it as well as to sweeten it.
  illustrationSpec:
    colors: ['#F0C972', '#D89B3E']
    texture: cloudy
    garnishes: [apple]

- id: fire-cider-shot
  name: Fire Cider Shot
  sourceId: traditional
  tags: [Shot, Spicy, Savory, Winter, Make ahead]
  glass: Shot glass
  servings: 8
  prepMinutes: 495
  ingredients:
    - { name: apple cider vinegar, amount: 90, unit: ml }
    - { name: ginger, amount: 30, unit: g, note: Sliced }
    - { name: prepared horseradish, amount: 1, unit: tbsp }
    - { name: garlic, amount: 4, unit: g }
    - { name: red chili, amount: 5, unit: g, note: 'Seeded, plus small whole ones to garnish' }
    - { name: ground turmeric, amount: 0.5, unit: tsp }
    - { name: orange juice, amount: 240, unit: ml }
    - { name: honey, amount: 3, unit: tbsp }
  steps:
    - Blend the vinegar, orange juice, ginger, horseradish, garlic, chili and turmeric for 30 seconds. Keep your face back as you lift the lid.
    - Scrape it into a glass jar and refrigerate for 8 hours, while the raw garlic mellows.
    - Strain through a fine sieve, pressing well, and stir in the honey until dissolved.
    - Pour short shots, hang a chili on each as a warning and keep the remainder cold for up to five days.
  servingTip: Take one when you come in from the snow, and whisk any leftovers with olive oil for a salad dressing.
  info: The herbalist Rosemary Gladstar popularized fire cider, which normally steeps in straight vinegar for about a month. Blending gets close overnight, and orange juice makes it gentle enough to sip.
  illustrationSpec:
    colors: ['#F9AE34', '#E5741A']
    texture: cloudy
    garnishes: [chili]

- id: sea-buckthorn-shot
  name: Sea Buckthorn Shot
  sourceId: traditional
  tags: [Shot, Sour, Berry, Regional, Breakfast]
  glass: Shot glass
  servings: 2
  prepMinutes: 3
  ingredients:
    - { name: sea buckthorn juice, amount: 60, unit: ml, note: Unsweetened }
    - { name: carrot juice, amount: 45, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: orange, amount: 2, unit: slice, note: 'Small wedges, to garnish', isOptional: true }
  steps:
    - Turn the bottle of sea buckthorn juice over a few times before measuring, to mix in the ring of oil at its neck.
    - Seal it in a small jar with the carrot juice and honey and shake for 20 seconds, until no honey clings to the glass.
    - Pour right away, before it separates, and garnish with the orange wedges.
  servingTip: Set it out with rye bread and porridge, the way Finnish hotel breakfasts do.
  info: The orange berries grow on thorny shrubs along the Baltic coast and taste like a fiercely sour passion fruit. Carrot is a favorite Nordic partner, since it adds sweetness without dulling the color.
  illustrationSpec:
    colors: ['#FFAB24', '#F67E10']
    texture: creamy
    garnishes: [orange-wedge]

- id: parsley-lime-shot
  name: Parsley Lime Shot
  sourceId: original
  tags: [Shot, Green, Herbal, Plant-based]
  glass: Shot glass
  servings: 3
  prepMinutes: 7
  ingredients:
    - { name: parsley, amount: 20, unit: g, note: Flat-leaf }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: green grapes, amount: 140, unit: g, note: 'Seedless, cold' }
    - { name: water, amount: 45, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: lime, amount: 3, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Rinse the grit from the parsley and chop it roughly, tender stems included.
    - Blend it with the grapes, water and a few grains of salt for 30 seconds, stopping before the jar feels warm.
    - Strain, then stir in the lime juice at the last moment, because acid soon turns the green to olive.
    - Pour into shot glasses and add a lime wheel to each.
  servingTip: Pass these around between courses or after a garlicky plate of falafel.
  info: Think of the juices at the bottom of a bowl of tabbouleh, made a little sweeter. Grapes do the sweetening because they add almost no flavor of their own to compete with the herb.
  illustrationSpec:
    colors: ['#8CCB4A', '#45992F']
    texture: cloudy
    garnishes: [lime-wheel]

- id: pineapple-cayenne-shot
  name: Pineapple Cayenne Shot
  sourceId: original
  tags: [Shot, Spicy, Tropical, Plant-based]
  glass: Shot glass
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: pineapple, amount: 300, unit: g, note: 'Peeled, plus small wedges to garnish' }
    - { name: cayenne pepper, amount: 0.125, unit: tsp }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rims, isOptional: true }
  steps:
    - Dice the pineapple, blend it with the lime juice for 45 seconds and press the purée through a sieve.
    - Whisk in the cayenne and wait 5 minutes before tasting, as its heat builds in the juice.
    - Wet the rims of the shot glasses with a pineapple wedge and dip them in the chili-lime seasoning.
    - Fill the glasses and hang a wedge on each.
  servingTip: Line them up at a party so that people who are skipping the tequila have something to toast with.
  info: The idea comes from Mexican fruit carts, where pineapple spears get lime and chili. It goes down sweet, and the burn turns up a few seconds later.
  illustrationSpec:
    colors: ['#FFE25A', '#F8BC2A']
    texture: cloudy
    rim: chili
    garnishes: [pineapple]
