- id: moscow-mule
  name: Moscow Mule
  aliases: [Vodka Mule]
  sourceId: iba
  tags: [Classic, Highball, Spiced, Refreshing]
  glass: Copper mug
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: ginger beer, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Fill a copper mug with ice, add the vodka and lime juice and stir for 5 seconds, until the metal mists over.
    - Open the ginger beer only now and pour it down the inside of the mug.
    - Nudge the ice once to mix and garnish with the lime wheel.
  servingTip: Hold the mug by its handle to keep the frost, and have some hot wings within reach.
  info: Despite the name, it took off in 1940s Hollywood as a way to sell Americans on vodka. Most of the flavor comes from the ginger beer, so buy a fiery one. Use a mug lined with steel or a plain glass, because lime juice leaches metal from bare copper.
  illustrationSpec:
    colors: ['#F8F2D2', '#EBDDA4']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    effects: [bubbles]

- id: dark-n-stormy
  name: Dark 'n' Stormy
  aliases: [Dark and Stormy]
  sourceId: iba
  tags: [Classic, Highball, Spiced]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: dark rum, amount: 60, unit: ml, note: 'Goslings Black Seal, by tradition' }
    - { name: ginger beer, amount: 100, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour the ginger beer into a highball glass full of ice and wait for the foam to die down.
    - Hold a spoon upside down just above the surface and ease the rum over it, so that it hangs on top in a dark cloud.
    - Put the lime wedge on the rim and serve it unstirred.
  servingTip: Admire the storm, then squeeze in the lime and stir, or your first mouthful will be neat rum.
  info: Bermuda's signature drink traveled up the American coast with sailors, and the Goslings company holds a trademark on its name. It needs a black rum heavy with molasses, which tastes like gingerbread against the soda.
  illustrationSpec:
    colors: ['#54260F', '#B5712C', '#F1DEA6']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: horses-neck
  name: Horse's Neck
  sourceId: iba
  tags: [Classic, Highball, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cognac, amount: 40, unit: ml }
    - { name: ginger ale, amount: 120, unit: ml, note: Chilled }
    - { name: lemon, amount: 1, unit: piece, note: Peel only }
    - { name: Angostura bitters, amount: 1, unit: dash, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Peel the lemon in one unbroken spiral, turning the fruit rather than the knife.
    - Hook one end of the peel over the rim of a highball glass, let the rest coil down inside and stack ice through its center.
    - Pour in the cognac, then the ginger ale, and stir carefully so that the spiral stays in place.
    - Dash the bitters on top.
  servingTip: Let it stand for a minute while the peel perfumes the drink, then take it out to the garden.
  info: The peel arching over the rim is the horse's neck. It began in the 1890s as a soft drink of ginger ale and lemon, and the brandy version went on to become a favorite of Royal Navy officers. Bourbon works as well.
  illustrationSpec:
    colors: ['#F3D48A', '#DDA04A']
    texture: clear
    ice: cubed
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: suffering-bastard
  name: Suffering Bastard
  sourceId: iba
  tags: [Classic, Highball, Tiki, Spiced]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: brandy, amount: 30, unit: ml, note: Or cognac }
    - { name: gin, amount: 30, unit: ml }
    - { name: ginger beer, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Shake the brandy, gin, lime juice and bitters with a glassful of ice for 8 seconds.
    - Pour it all, ice included, into a Collins glass.
    - Top with the ginger beer and give it a brief stir.
    - Crowd the mint and the orange slice together beside the straw.
  servingTip: Its dry, gingery bite is just right with lamb kebabs or falafel.
  info: Joe Scialom mixed it for bleary British officers at Shepheard's Hotel in Cairo during the Second World War. Tiki bars later adopted it, often with bourbon for the brandy, even though it holds no rum.
  illustrationSpec:
    colors: ['#F5DDA6', '#E2AE62']
    texture: cloudy
    ice: cubed
    garnishes: [mint, orange-wheel]
    effects: [bubbles, straw]

- id: kentucky-mule
  name: Kentucky Mule
  aliases: [Bourbon Mule]
  sourceId: traditional
  tags: [Highball, Spiced, Refreshing]
  glass: Copper mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: ginger beer, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Brush the mint around the inside of a lined copper mug to leave its scent behind.
    - Add the bourbon, lime juice and enough crushed ice to come halfway up, then stir in the ginger beer.
    - Mound more crushed ice on top and plant the mint in it.
  servingTip: Offer it on Derby Day to guests who find a julep too strong, with pulled pork sliders.
  info: Unlike vodka, bourbon answers the ginger with caramel and oak, so this mule tastes deeper and a little sweeter. Citrus should not sit in bare copper, so switch to a glass if your mug has no lining.
  illustrationSpec:
    colors: ['#F3DA9C', '#DDAA58']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    effects: [bubbles, straw]

- id: gin-gin-mule
  name: Gin-Gin Mule
  sourceId: traditional
  tags: [Modern classic, Highball, Herbal, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 52.5, unit: ml }
    - { name: ginger beer, amount: 60, unit: ml, note: 'Strong, chilled' }
    - { name: mint, amount: 3, unit: piece, note: Sprigs }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Keep the fullest mint sprig for later. Strip the others into a shaker and press the leaves gently with the lime juice and syrup.
    - Add the gin and ice and shake for 10 seconds.
    - Pour the ginger beer into an ice-filled highball glass and fine-strain the gin mixture over it, which mixes the two.
    - Garnish with the saved mint and the lime wheel.
  servingTip: Mint, lime and ginger make it an easy partner for Vietnamese summer rolls.
  info: Audrey Saunders crossed a Mojito with a Moscow Mule to win New York's vodka drinkers over to gin. Her ginger beer was homemade and barely sweet, so this version cuts the syrup to suit the bottled kind.
  illustrationSpec:
    colors: ['#F1F4CE', '#D9E19C']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lime-wheel]
    effects: [bubbles]

- id: el-diablo
  name: El Diablo
  sourceId: traditional
  tags: [Classic, Highball, Berry, Spiced]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 45, unit: ml, note: Reposado if you have it }
    - { name: crème de cassis, amount: 15, unit: ml }
    - { name: ginger beer, amount: 90, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: blackberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the tequila and lime juice with ice in a tall glass, then add the ginger beer.
    - Drizzle the cassis over the top and let it bleed down between the cubes.
    - Garnish with the lime wedge and blackberry, and add a straw for stirring it all together.
  servingTip: The dark fruit is good with smoky food, such as chipotle chicken or grilled sausages.
  info: Trader Vic published this in the 1940s with ginger ale, and bartenders have since moved to ginger beer for more of a kick. Blackcurrant adds a jammy depth, and the drink is far friendlier than its name.
  illustrationSpec:
    colors: ['#F3C9B4', '#CE5470', '#7E1C48']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge, blackberry]
    effects: [bubbles, straw]

- id: chilcano
  name: Chilcano
  aliases: [Chilcano de Pisco]
  sourceId: traditional
  tags: [Highball, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: pisco, amount: 60, unit: ml }
    - { name: ginger ale, amount: 150, unit: ml, note: Chilled }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: aromatic bitters, amount: 1, unit: dash, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Slide the lime wheel down the side of a highball glass as you fill it with ice.
    - Add the pisco and the lime juice, which should be only enough to freshen it.
    - Top with the ginger ale, stir once and finish with the bitters.
  servingTip: Make it for a weekend lunch of ceviche or fried seafood, as people do in Lima.
  info: This is what Peruvians mix at home when a Pisco Sour is too much work. Mild ginger ale lets the grape aroma through where ginger beer would hide it. Quebranta pisco makes it earthy, and Italia makes it floral.
  illustrationSpec:
    colors: ['#FAF3D0', '#EEDC9C']
    texture: clear
    ice: cubed
    inclusions: [lime]
    effects: [bubbles]

- id: floradora
  name: Floradora
  aliases: [Florodora]
  sourceId: traditional
  tags: [Classic, Highball, Berry, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: raspberry syrup, amount: 15, unit: ml }
    - { name: ginger ale, amount: 90, unit: ml, note: Chilled }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: raspberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Shake the gin, raspberry syrup and lime juice with ice for 6 seconds, just to chill them and spread the syrup.
    - Strain into a Collins glass of fresh ice.
    - Add the ginger ale slowly, watching the red fade to pink, and decorate with the raspberries and lime wheel.
  servingTip: It looks at home at a garden party or wedding shower, beside a plate of tea sandwiches.
  info: The drink honors Florodora, a musical whose chorus line was the talk of New York in 1900. It is tarter than its color suggests. Raspberry liqueur can replace the syrup for a drier, slightly stronger glass.
  illustrationSpec:
    colors: ['#FAB4BC', '#E8567A']
    texture: cloudy
    ice: cubed
    garnishes: [raspberry, lime-wheel]
    effects: [bubbles, straw]

- id: whiskey-ginger
  name: Whiskey Ginger
  aliases: [Irish Buck]
  sourceId: traditional
  tags: [Highball, Classic, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: whiskey, amount: 45, unit: ml, note: Irish is the usual choice }
    - { name: ginger ale, amount: 135, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: piece, note: Wedges, isOptional: true }
  steps:
    - Pour the whiskey into a highball glass full of ice and swirl until the cubes settle.
    - Squeeze in a wedge of lime and follow it with the ginger ale.
    - Stir just once and put another wedge on the rim.
  servingTip: For game night, chill small cans of ginger ale so that every round has its full fizz.
  info: Soft, fruity Irish whiskey and ginger ale make one of the easiest ways into whiskey. The squeeze of lime is what makes it a buck, and it keeps the soda from tasting sticky by the end.
  illustrationSpec:
    colors: ['#F6DF9E', '#E3B258']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: mamie-taylor
  name: Mamie Taylor
  aliases: [Scotch Mule]
  sourceId: traditional
  tags: [Classic, Highball, Spiced, Smoky]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Scotch, amount: 60, unit: ml }
    - { name: ginger beer, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: ginger, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Rub the slice of fresh ginger around the rim of a Collins glass for a little extra sting.
    - Add the Scotch, lime juice and ice, and stir for 10 seconds.
    - Pour in the ginger beer with the glass at a slant, then garnish with the ginger slice and lime wedge.
  servingTip: Here is a way to drink Scotch in July, ideally with fish and chips.
  info: Named for a stage singer, it was an American craze around 1900, four decades ahead of the Moscow Mule. An ordinary blended Scotch is best, leaving malt and a wisp of smoke behind the ginger.
  illustrationSpec:
    colors: ['#F5E6B2', '#E2C172']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge, ginger]
    effects: [bubbles]

- id: mexican-mule
  name: Mexican Mule
  aliases: [Tequila Mule]
  sourceId: traditional
  tags: [Highball, Spiced, Citrus, Refreshing]
  glass: Copper mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 52.5, unit: ml, note: Blanco }
    - { name: ginger beer, amount: 105, unit: ml, note: Chilled }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: salt, unit: to_taste, note: A few grains }
    - { name: ice, unit: to_taste }
    - { name: jalapeño, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Swirl the salt and lime juice together in a copper mug. It must be a lined one, since acid eats into bare copper; otherwise use a glass.
    - Pour in the tequila, fill with ice and top with the ginger beer.
    - Stir lightly, add the lime wedge and float the jalapeño slice, taking it out once the drink is hot enough for you.
  servingTip: On taco night it saves you from shaking a Margarita for every guest.
  info: Tequila has a peppery streak that runs in the same direction as ginger. With extra lime and a touch of salt, this is the sharpest and most savory of the mules, and mezcal makes a good smoky swap.
  illustrationSpec:
    colors: ['#F5F4D0', '#E3E0A0']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge, green-chili]
    effects: [bubbles]
