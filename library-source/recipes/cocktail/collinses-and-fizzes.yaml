- id: gin-fizz
  name: Gin Fizz
  sourceId: iba
  tags: [Classic, Sour, Sparkling, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: soda water, amount: 45, unit: ml, note: Very cold }
    - { name: simple syrup, amount: 10, unit: ml }
    - { name: ice, unit: to_taste, note: For shaking }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Shake the gin, lemon juice and syrup with ice for 15 seconds. There is no ice in the glass, so all the chill comes from here.
    - Strain into a small, cold highball glass.
    - Pour in the soda water from a little height to raise a quick froth, and add the lemon slice.
  servingTip: Drink it in a few swallows while it is still sparkling, the moment you come in from the heat.
  info: A traditional fizz is shaken and served short without ice, which is what separates it from a Collins. This one is properly tart. Shake it with egg white and it becomes a Silver Fizz.
  illustrationSpec:
    colors: ['#FDFBE6', '#F5EFB8']
    texture: cloudy
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: john-collins
  name: John Collins
  sourceId: iba
  tags: [Classic, Highball, Citrus, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml, note: A dry style }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Mix the gin, lemon juice and syrup in the bottom of a highball glass. No other equipment is needed.
    - Fill with ice, add the soda water and draw a spoon up through the drink twice.
    - Fold the lemon slice around the cherry, pin them together and rest them on the glass.
  servingTip: Its sharp lemon does the same job as a squeeze over fried calamari, so serve the two together.
  info: The Collins family is thought to take its name from a headwaiter at Limmer's Hotel in 19th-century London. With dry gin it is crisper than a Tom Collins. Order one in the United States and you may get bourbon instead.
  illustrationSpec:
    colors: ['#FCF8D8', '#F4EAA2']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel, cherry]
    effects: [bubbles]

- id: ramos-gin-fizz
  name: Ramos Gin Fizz
  aliases: [Ramos Fizz]
  sourceId: iba
  tags: [Classic, Creamy, Floral, Brunch, Sour]
  glass: Collins
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: heavy cream, amount: 60, unit: ml }
    - { name: egg white, amount: 30, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: orange flower water, amount: 3, unit: dash, note: Light dashes }
    - { name: vanilla extract, unit: to_taste, note: A couple of drops }
    - { name: soda water, amount: 45, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste, note: For shaking }
  steps:
    - Seal the gin, egg white, lemon juice, lime juice, syrup, orange flower water and vanilla in a shaker and shake for 20 seconds to start the foam.
    - Add the cream and a few cubes of ice, wrap the shaker in a towel and shake for 1 minute, until the rattle is muffled.
    - Put half of the soda water in a narrow, chilled Collins glass and strain in the drink almost to the rim.
    - Rest the glass in the freezer for 3 minutes so that the foam firms up.
    - Poke a hole in the center and trickle in the remaining soda, which lifts the head above the glass.
  servingTip: Stand a straw upright in the foam and serve it at a slow Sunday brunch.
  info: Henry C. Ramos created it in New Orleans in 1888 and hired a line of helpers just to shake it. It tastes like lemon meringue pie, though too much orange flower water turns it soapy. The egg white is raw, so use pasteurized if that is a concern.
  illustrationSpec:
    colors: ['#FEFCF2', '#F7F0D6']
    texture: creamy
    topping: foam
    toppingColor: '#FFFFFB'
    effects: [straw]

- id: singapore-sling
  name: Singapore Sling
  sourceId: iba
  tags: [Classic, Tropical, Fruity]
  glass: Hurricane
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: cherry liqueur, amount: 15, unit: ml }
    - { name: pineapple juice, amount: 120, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: Cointreau, amount: 7.5, unit: ml }
    - { name: Bénédictine, amount: 7.5, unit: ml }
    - { name: grenadine, amount: 10, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the bitters, Bénédictine, Cointreau, grenadine and cherry liqueur into a large shaker, moving each bottle aside so that you keep count.
    - Add the gin, lime juice and pineapple juice, then shake with ice for 12 seconds.
    - Strain into a hurricane glass filled with fresh ice, where a pink froth will gather on top.
    - Dress the rim with the pineapple wedge and the cherry.
  servingTip: The Long Bar at Raffles serves it with a sack of peanuts, and the shells go on the floor.
  info: Raffles Hotel credits its bartender Ngiam Tong Boon with the drink, although early slings were drier and had no pineapple. Do not be tempted to drop the Bénédictine, whose herbs keep it from tasting like fruit punch.
  illustrationSpec:
    colors: ['#F8996E', '#E2484A']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FDDCCB'
    garnishes: [pineapple, cherry]
    effects: [straw]

- id: tom-collins
  name: Tom Collins
  sourceId: traditional
  tags: [Classic, Highball, Citrus, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 60, unit: ml, note: 'Old Tom, by tradition' }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: soda water, amount: 90, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Give the gin, lemon juice and syrup a short shake with ice, about 5 seconds, since the soda will supply the water.
    - Open the shaker, pour the soda water into it and strain everything into your tallest glass, filled with fresh ice.
    - Garnish with the orange slice and cherry, and add a long straw.
  servingTip: It is built to last through a long spell on the porch, so use large, solid cubes.
  info: This is sparkling lemonade for grown-ups, in print since 1876. Old Tom, a lightly sweetened style of gin, makes it rounder than its brother John; with a London dry you may want a touch more syrup.
  illustrationSpec:
    colors: ['#FDFAE0', '#F6ECAE']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]
    effects: [bubbles, straw]

- id: sloe-gin-fizz
  name: Sloe Gin Fizz
  sourceId: traditional
  tags: [Classic, Highball, Fruity, Low alcohol]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: sloe gin, amount: 60, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 90, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the sloe gin and lemon juice in a shaker and add the syrup by degrees, tasting, as some bottles are much sweeter than others.
    - Shake with ice for 12 seconds and strain into a highball glass over a few fresh cubes.
    - Add the soda water briskly to bring up a pink fizz, and garnish with the lemon wedge.
  servingTip: Its plummy tartness suits a picnic of pork pie and blue cheese.
  info: Sloe gin is a liqueur made by steeping the small wild plums of the blackthorn, whose stones lend a hint of almond. Buy one made from real fruit, because the artificially flavored kind tastes of cough syrup.
  illustrationSpec:
    colors: ['#E9748A', '#AE2450']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [bubbles]

- id: morning-glory-fizz
  name: Morning Glory Fizz
  sourceId: traditional
  tags: [Classic, Sour, Sparkling, Herbal, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Scotch, amount: 60, unit: ml }
    - { name: absinthe, amount: 3, unit: dash }
    - { name: egg white, amount: 30, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste, note: For shaking }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Shake the Scotch, absinthe, egg white, lemon juice, lime juice and syrup on their own for 15 seconds, holding the lid down firmly.
    - Add ice and shake for another 15 seconds.
    - Strain into a chilled highball glass and feed in the soda water until the foam reaches the top.
    - Squeeze the orange twist over the foam, which covers any smell of egg, and set it on the rim.
  servingTip: Serve it late in the morning with smoked salmon and scrambled eggs.
  info: Bar manuals of the 1880s offered this to customers who had overdone it the night before. Malt and anise get along surprisingly well under the soft foam. Choose pasteurized egg white if you would rather not drink it raw.
  illustrationSpec:
    colors: ['#FAEFC6', '#EED68E']
    texture: cloudy
    topping: foam
    toppingColor: '#FFFCF0'
    garnishes: [orange-twist]
    effects: [bubbles]

- id: gin-rickey
  name: Gin Rickey
  sourceId: traditional
  tags: [Classic, Highball, Citrus, Refreshing, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: gin, amount: 52.5, unit: ml }
    - { name: lime, amount: 30, unit: g, note: Halved crosswise }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Squeeze the lime into a highball glass and drop in the spent shell, whose oil gives the drink its aroma.
    - Add the gin and enough ice to pin the shell down.
    - Fill with the soda water and stir briefly.
  servingTip: Reach for it on the most humid day of the year, when even tonic seems too sweet.
  info: The Rickey began with whiskey at Shoomaker's bar in Washington, D.C., and is named for the lobbyist Joe Rickey. The lack of sugar is deliberate and leaves the gin fully exposed, so pour one you like.
  illustrationSpec:
    colors: ['#F4FAEA', '#DFEFC6']
    texture: clear
    ice: cubed
    inclusions: [lime]
    effects: [bubbles]

- id: kaikan-fizz
  name: Kaikan Fizz
  sourceId: traditional
  tags: [Regional, Highball, Creamy, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: milk, amount: 30, unit: ml, note: 'Whole, cold' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the gin, lemon juice, syrup and ice in a shaker and have the lid ready.
    - Add the milk last and shake at once, hard, for 15 seconds. If it sits with the lemon it will curdle.
    - Strain over fresh ice in a highball glass and add the soda water a little at a time, because milk foams quickly.
    - Garnish with the lemon slice and serve right away.
  servingTip: Have it around midday with a soft, crustless egg salad sandwich.
  info: The Tokyo Kaikan served as a club for American officers after the Second World War, and the story is that milk disguised their morning Gin Fizzes. It is light and tangy, much like a sparkling yogurt drink.
  illustrationSpec:
    colors: ['#FEFDF6', '#F3F0DE']
    texture: creamy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]
