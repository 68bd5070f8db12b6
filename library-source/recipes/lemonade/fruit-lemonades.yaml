- id: strawberry-lemonade
  name: Strawberry Lemonade
  sourceId: traditional
  tags: [Berry, Classic, Fruity, Summer, Kid-friendly]
  glass: Jar
  servings: 6
  prepMinutes: 30
  ingredients:
    - { name: strawberries, amount: 400, unit: g, note: 'Hulled, plus more to garnish' }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - { name: water, amount: 960, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Slice the strawberries, toss them with the sugar and leave for 20 minutes, until glossy and sitting in red juice.
    - Scrape them into a blender with the lemon juice and purée for 20 seconds.
    - Sieve into a pitcher, stir in the water and skim off the pale foam.
    - Pour over ice, with sliced strawberries in the glass and a lemon slice on the rim.
  servingTip: Carry it to a picnic in lidded jars, and shake each one before opening.
  info: The berries are left raw because even brief cooking makes them taste of jam. Out of season, thawed frozen strawberries have more flavor than white-hearted fresh ones.
  illustrationSpec:
    colors: ['#FDA5A8', '#F2506A']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [strawberry]
    effects: [straw]

- id: raspberry-lemonade
  name: Raspberry Lemonade
  sourceId: traditional
  tags: [Berry, Sour, Summer, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: raspberries, amount: 170, unit: g, note: Plus more to garnish }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: sugar, amount: 115, unit: g }
    - { name: water, amount: 780, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Mash the raspberries, sugar and lemon juice with a fork for 2 minutes, until soupy.
    - Push the mixture through a fine sieve with the back of a ladle, and scrape the thick purée from underneath.
    - Stir in the water.
    - Fill tall glasses with ice and a few whole berries, pour and top with the mint.
  servingTip: It is sharp enough to cut through brownies or a chicken salad croissant.
  info: Raspberries are sour in their own right, so this takes less lemon than other berry versions. A blender would chip the seeds into bits too small for the sieve to catch.
  illustrationSpec:
    colors: ['#FA8FAE', '#E02B62']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
    inclusions: [raspberry]
    effects: [straw]

- id: blueberry-lemonade
  name: Blueberry Lemonade
  sourceId: traditional
  tags: [Berry, Fruity, Make ahead, Kid-friendly]
  glass: Can glass
  servings: 6
  prepMinutes: 45
  ingredients:
    - { name: blueberries, amount: 300, unit: g, note: 'Fresh or frozen, plus more to garnish' }
    - { name: lemon juice, amount: 210, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - { name: water, amount: 1200, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Simmer the blueberries and sugar in a quarter of the water for 8 minutes, until the skins burst and the liquid is inky.
    - Strain into a pitcher, pressing on the skins, and add the remaining water before the syrup has a chance to gel.
    - Stir in the lemon juice, which shifts the color from dark purple to magenta, and chill for 30 minutes.
    - Serve over ice with whole blueberries and a slice of lemon.
  servingTip: Pour it with lobster rolls and corn on the cob, as they do in Maine.
  info: A blueberry's color and most of its flavor are locked in the skin, and it takes heat to get them out. Small wild ones, usually sold frozen, have the most skin for their weight.
  illustrationSpec:
    colors: ['#C060AC', '#732574']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [blueberry]
    effects: [straw]

- id: blackberry-lemonade
  name: Blackberry Lemonade
  sourceId: traditional
  tags: [Berry, Fruity, Summer, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: blackberries, amount: 60, unit: g, note: Plus more to garnish }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 37.5, unit: ml }
    - { name: water, amount: 135, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Squash the blackberries into the simple syrup in a shaker or a lidded jar.
    - Add the lemon juice, water and ice, and shake for 15 seconds to let the cubes finish the crushing.
    - Pour through a small sieve over fresh ice, tapping its edge when the seeds clog it.
    - Garnish with whole blackberries and the lemon slice.
  servingTip: Make one for the porch swing in August, and keep it away from white shirts.
  info: A ripe blackberry is dull rather than shiny and nearly falls apart in your hand. Firm supermarket berries are sourer and may need an extra spoonful of syrup.
  illustrationSpec:
    colors: ['#C2508A', '#72184F']
    texture: cloudy
    ice: cubed
    garnishes: [blackberry, lemon-wheel]
    effects: [straw]

- id: watermelon-lemonade
  name: Watermelon Lemonade
  sourceId: traditional
  tags: [Fruity, Refreshing, Summer, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 15
  ingredients:
    - { name: watermelon, amount: 1200, unit: g, note: 'Chilled flesh, plus wedges to garnish' }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 75, unit: g }
    - { name: water, amount: 300, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Press the first few chunks of watermelon down in the blender to make some liquid, then add the rest with the sugar.
    - Blend for 30 seconds, in batches if need be, and pour through a fine sieve.
    - Stir in the lemon juice, the water and a pinch of salt.
    - Add ice and the mint to the pitcher, and put the watermelon wedges on the glasses.
  servingTip: Serve it on the Fourth of July with anything salty, from hot dogs to a feta salad.
  info: Melon juice replaces most of the water and half of the sugar in ordinary lemonade. The red pulp sinks within minutes, which is normal, so keep a long spoon in the pitcher.
  illustrationSpec:
    colors: ['#FD9298', '#F0435C']
    texture: cloudy
    ice: cubed
    garnishes: [watermelon, mint]

- id: roasted-peach-lemonade
  name: Roasted Peach Lemonade
  aliases: [Peach Lemonade]
  sourceId: original
  tags: [Fruity, Summer, Make ahead, Kid-friendly]
  glass: Jar
  servings: 6
  prepMinutes: 65
  ingredients:
    - { name: peach, amount: 600, unit: g, note: 'Halved and pitted, plus slices to garnish' }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 120, unit: g }
    - { name: water, amount: 1020, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: basil, amount: 6, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Lay the peaches cut side up in a metal baking pan and sprinkle with a quarter of the sugar.
    - Roast at 200°C (400°F) for 25 minutes, until browned at the edges and collapsing. Cool for 20 minutes.
    - Loosen the sticky juices with a splash of the water and scrape everything into a blender.
    - Add the lemon juice and remaining sugar, blend for 1 minute and sieve.
    - Thin with the rest of the water and serve over ice with peach slices and basil.
  servingTip: It has the body to go with barbecued chicken or a ham biscuit.
  info: Raw peach is too delicate to be heard over lemon. The oven concentrates it and will even rescue mealy fruit, while the skins lend a rosy color.
  illustrationSpec:
    colors: ['#FED594', '#F99C55']
    texture: cloudy
    ice: cubed
    garnishes: [peach, basil]
    effects: [straw]

- id: mango-lemonade
  name: Mango Lemonade
  sourceId: traditional
  tags: [Tropical, Fruity, Summer, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: mango, amount: 300, unit: g, note: 'Ripe flesh, plus slices to garnish' }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: sugar, amount: 65, unit: g }
    - { name: water, amount: 630, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Blend the mango with only the lemon juice and sugar for 45 seconds. A thick purée comes out smoother than a thin one.
    - Rub a drop between your fingers, and sieve it if you feel threads.
    - Whisk in the water, pour over plenty of ice and add a slice of mango to each glass.
  servingTip: Its soft sweetness takes the sting out of jerk chicken.
  info: Small yellow Ataulfo or Alphonso mangoes are almost free of fiber and give the deepest color. If you use canned pulp, which is sweetened, start with half the sugar.
  illustrationSpec:
    colors: ['#FFDE70', '#FDB02A']
    texture: cloudy
    ice: cubed
    garnishes: [mango]
    effects: [straw]

- id: pineapple-lemonade
  name: Pineapple Lemonade
  sourceId: traditional
  tags: [Tropical, Fruity, Refreshing, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: pineapple juice, amount: 120, unit: ml, note: Unsweetened }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the water in a tall glass of ice.
    - Shake the pineapple juice, lemon juice and simple syrup with a few more cubes for 20 seconds, harder than seems necessary.
    - Strain into the glass, shaking out the froth, and fit the pineapple wedge onto the rim.
  servingTip: Have it with a teriyaki burger or a plate of garlic shrimp.
  info: Pineapple juice holds a foam better than almost any other, so shaking gives this a soft, creamy top. Canned juice works well, provided that it is not from concentrate.
  illustrationSpec:
    colors: ['#FFF2A0', '#FBD944']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FFFAD9'
    garnishes: [pineapple]
    effects: [straw]

- id: cranberry-lemonade
  name: Cranberry Lemonade
  sourceId: traditional
  tags: [Berry, Sour, Holiday, Winter, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 85
  ingredients:
    - { name: cranberries, amount: 225, unit: g, note: Plus frozen ones to garnish }
    - { name: lemon juice, amount: 135, unit: ml }
    - { name: sugar, amount: 175, unit: g }
    - { name: orange, amount: 2, unit: piece, note: Strips of peel }
    - { name: water, amount: 1260, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Cook the cranberries, sugar and orange peel in half of the water over medium heat for 10 minutes, until the popping dies down.
    - Crush the berries in the pan and strain, then pour the other half of the water through the pulp.
    - Add the lemon juice and refrigerate for 60 minutes.
    - Serve from a pitcher with ice, lemon slices and a raft of frozen cranberries.
  servingTip: Give it a place on the Christmas table, where it refreshes between helpings of turkey and stuffing.
  info: Whole cranberries bring a dry, slightly tannic bite that the bottled cocktail has lost. They carry plenty of acid of their own, which is why there is so little juice for this much sugar.
  illustrationSpec:
    colors: ['#F3687E', '#C9173C']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [cranberry, lemon]

- id: pomegranate-lemonade
  name: Pomegranate Lemonade
  sourceId: traditional
  tags: [Fruity, Sour, Fall, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 8
  ingredients:
    - { name: pomegranate juice, amount: 360, unit: ml }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: simple syrup, amount: 105, unit: ml }
    - { name: water, amount: 450, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: pomegranate seeds, amount: 40, unit: g, note: To garnish, isOptional: true }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Combine the pomegranate juice, lemon juice and water with two-thirds of the simple syrup.
    - Taste, and add the rest of the syrup only if it makes your mouth pucker. Pomegranates range from sweet to very sour.
    - Pour over ice, then spoon the seeds on top so that they catch among the cubes, and add the mint.
  servingTip: Set it beside lamb kebabs, hummus and warm pita.
  info: Fresh juice is brighter than bottled, and a halved pomegranate can be squeezed on an ordinary citrus press. Ease off before you reach the white membrane, which is harshly bitter.
  illustrationSpec:
    colors: ['#DF506C', '#A11436']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [pomegranate]

- id: prickly-pear-lemonade
  name: Prickly Pear Lemonade
  aliases: [Cactus Lemonade]
  sourceId: traditional
  tags: [Fruity, Regional, Summer, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 20
  ingredients:
    - { name: prickly pear, amount: 400, unit: g, note: Red-fleshed }
    - { name: lemon juice, amount: 135, unit: ml }
    - { name: agave syrup, amount: 75, unit: ml }
    - { name: water, amount: 690, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Hold each prickly pear with tongs or thick gloves, since even cleaned fruit can carry hair-fine spines.
    - Cut off both ends, slit the skin from top to bottom and roll the flesh out of it. Discard the skins and rinse the board.
    - Pulse the flesh with some of the water for 10 seconds and sieve out the stone-hard seeds.
    - Stir in the agave syrup, lemon juice and remaining water, and pour over ice with a lemon slice.
  servingTip: Use a plain glass to show off the color, and serve it with nachos or fry bread.
  info: Arizona's signature lemonade gets its startling magenta from cactus fruit, which ripens in late summer. The flavor is mild, like watermelon with a hint of bubblegum. Mexican markets sell the fruit as tunas.
  illustrationSpec:
    colors: ['#F857A0', '#CF1170']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: dragon-fruit-lemonade
  name: Dragon Fruit Lemonade
  aliases: [Pitaya Lemonade]
  sourceId: original
  tags: [Tropical, Fruity, Refreshing, Kid-friendly]
  glass: Can glass
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: dragon fruit, amount: 150, unit: g, note: 'Red flesh, fresh or thawed' }
    - { name: lemon juice, amount: 60, unit: ml }
    - { name: white grape juice, amount: 120, unit: ml }
    - { name: sugar, amount: 30, unit: g }
    - { name: water, amount: 240, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Dice a quarter of the dragon fruit finely and put it in the glasses.
    - Mash the rest with the sugar and lemon juice and let it bleed for 5 minutes.
    - Whisk in the grape juice and water, leaving the tiny black seeds in.
    - Add ice to the glasses, pour and garnish with the lemon wedges.
  servingTip: A wide straw lets the diced fruit through, along with the pleasant crunch of the seeds.
  info: Dragon fruit has far more color than taste, so white grape juice quietly fills in behind it. Red and white varieties look much alike from outside; frozen cubes are the sure way to get red.
  illustrationSpec:
    colors: ['#F266B4', '#C41585']
    texture: speckled
    ice: cubed
    garnishes: [lemon-wedge]
    inclusions: [seeds]
    effects: [straw]

- id: cucumber-lemonade
  name: Cucumber Lemonade
  sourceId: traditional
  tags: [Green, Refreshing, Summer, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: cucumber, amount: 350, unit: g, note: 'English, plus slices to garnish' }
    - { name: lemon juice, amount: 135, unit: ml }
    - { name: sugar, amount: 95, unit: g }
    - { name: water, amount: 570, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Chop the cucumber without peeling it and blend with the sugar and water for 45 seconds.
    - Pour through a fine sieve, stirring the pulp until it stops dripping.
    - Add the lemon juice at the last minute, because acid slowly turns the green to olive.
    - Line the glasses with cucumber slices, add ice and pour.
  servingTip: It goes well with falafel, gyros or anything that comes with a yogurt sauce.
  info: With sugar and lemon, cucumber shows its kinship with melon. If you can find only the thick-skinned, waxed kind, peel it and accept a paler drink.
  illustrationSpec:
    colors: ['#E3F4BB', '#AEDA7A']
    texture: cloudy
    ice: cubed
    garnishes: [cucumber]
    inclusions: [cucumber]
    effects: [straw]

- id: passion-fruit-lemonade
  name: Passion Fruit Lemonade
  aliases: [Lilikoi Lemonade]
  sourceId: traditional
  tags: [Tropical, Sour, Fruity, Kid-friendly]
  glass: Jar
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: passion fruit, amount: 150, unit: g, note: 'Pulp, plus halves to garnish' }
    - { name: lemon juice, amount: 75, unit: ml }
    - { name: sugar, amount: 110, unit: g }
    - { name: water, amount: 840, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Whisk the passion fruit pulp with the sugar for 2 minutes. The crystals scour the juicy sacs from the seeds.
    - Add the lemon juice and water and stir until the sugar has dissolved.
    - Strain, then return a spoonful of the seeds for their looks.
    - Pour over ice and rest a passion fruit half on top.
  servingTip: Drink it with a poke bowl, preferably within sight of the sea.
  info: Hawaii knows the fruit as lilikoi, and it is a favorite flavor at island lemonade stands. The big yellow variety is sourer than the small purple one, so hold back some of the lemon if that is what you have.
  illustrationSpec:
    colors: ['#FFE276', '#FBB829']
    texture: cloudy
    ice: cubed
    garnishes: [passion-fruit]
    inclusions: [seeds]
    effects: [straw]

- id: kiwi-lemonade
  name: Kiwi Lemonade
  sourceId: original
  tags: [Fruity, Green, Sour, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: kiwi, amount: 225, unit: g, note: 'Soft and ripe, plus slices to garnish' }
    - { name: lemon juice, amount: 37.5, unit: ml }
    - { name: simple syrup, amount: 60, unit: ml }
    - { name: water, amount: 270, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Halve the kiwis and scoop the flesh into a blender, leaving out the hard white nub at the stem end.
    - Add the lemon juice and simple syrup and pulse in short bursts, stopping while the seeds are still whole.
    - Stir in the water by hand, pour over ice and put a kiwi slice on each rim.
  servingTip: Drink it within the hour, perhaps at a winter breakfast when other fruit is dull.
  info: Ground kiwi seeds turn a drink gray and peppery, so a light hand on the blender matters. The fruit is ready when it yields like a ripe peach; two days in a bag with a banana will get it there.
  illustrationSpec:
    colors: ['#D3EA8C', '#95C63F']
    texture: speckled
    ice: cubed
    garnishes: [kiwi]
    effects: [straw]
