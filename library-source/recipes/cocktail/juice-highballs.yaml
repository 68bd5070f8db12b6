- id: sea-breeze
  name: Sea Breeze
  sourceId: iba
  tags: [Highball, Fruity, Classic, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 40, unit: ml }
    - { name: cranberry juice, amount: 120, unit: ml }
    - { name: grapefruit juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pour the vodka and cranberry juice into a highball glass filled with ice.
    - Add the grapefruit juice last, so that it drifts down in a pale cloud.
    - Stir lightly and set the lime wheel on the edge.
  servingTip: It suits a seaside lunch of fried clams or a lobster roll.
  info: Two astringent juices make this the driest of the beach drinks that ruled the 1980s. The only sugar comes from ordinary sweetened cranberry juice, so the pure kind will be much too sour.
  illustrationSpec:
    colors: ['#F7A098', '#D93550']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    effects: [straw]

- id: sex-on-the-beach
  name: Sex on the Beach
  sourceId: iba
  tags: [Highball, Fruity, Sweet, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 40, unit: ml }
    - { name: peach schnapps, amount: 20, unit: ml }
    - { name: cranberry juice, amount: 40, unit: ml }
    - { name: orange juice, amount: 40, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Mix the vodka, peach schnapps and orange juice over ice in a highball glass.
    - Run the cranberry juice slowly down the inside of the glass for a two-tone blush.
    - Garnish with the orange slice and leave the final stir to the drinker.
  servingTip: It multiplies easily into a pitcher for a vacation crowd, as long as the ice stays in the glasses.
  info: Peach schnapps swept American bars in the 1980s, and this is the most lasting result. Freshly squeezed orange gives it enough tang to taste like fruit instead of candy.
  illustrationSpec:
    colors: ['#FDB75A', '#F5763F', '#DD3A47']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]

- id: tequila-sunrise
  name: Tequila Sunrise
  sourceId: iba
  tags: [Highball, Fruity, Classic, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 45, unit: ml }
    - { name: orange juice, amount: 90, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the tequila and orange juice with ice in a highball glass, then let the liquid come to rest.
    - Pour the grenadine in one spot against the wall of the glass. It is heavy and will slide to the bottom.
    - Wait 30 seconds for the red to creep upward, and add the orange slice and cherry without stirring.
  servingTip: Admire it first and then mix it with the straw, or the first sip will be pure syrup.
  info: The version everyone knows came from the Trident in Sausalito, California, and the Rolling Stones spread it on their 1972 tour. A peppery blanco tequila shows through the juice best.
  illustrationSpec:
    colors: ['#FFC83D', '#FB8B2C', '#D9252F']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]
    effects: [straw]

- id: garibaldi
  name: Garibaldi
  aliases: [Campari Orange]
  sourceId: traditional
  tags: [Highball, Bitter, Aperitif, Low alcohol, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: Campari, amount: 45, unit: ml }
    - { name: orange juice, amount: 120, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Whip the orange juice in a blender or with a milk frother for 20 seconds, until it is pale and fluffy.
    - Put a little ice in a highball glass and stir the Campari with a splash of the juice.
    - Pour in the rest right away, froth included, and rest the orange wedge on the rim.
  servingTip: Have it late in the morning with focaccia, before the froth has time to fall.
  info: It honors the general who helped unite Italy, joining Milan's red bitter with the oranges of the south. Aerating the juice, a trick popularized by Dante in New York, softens the bitterness.
  illustrationSpec:
    colors: ['#FD9A45', '#EE4E2E']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FFD9A6'
    garnishes: [orange-wedge]

- id: screwdriver
  name: Screwdriver
  aliases: [Vodka Orange]
  sourceId: traditional
  tags: [Highball, Classic, Citrus, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: orange juice, amount: 120, unit: ml, note: 'Cold, freshly squeezed if possible' }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the vodka in a highball glass first, since it tends to float if added last.
    - Fill with ice and pour in the orange juice.
    - Stir for 10 seconds and finish with the orange slice.
  servingTip: Bring it to a weekend breakfast of bacon and waffles.
  info: The drink is exactly as good as the juice. Valencia oranges are ideal, and navels should be used promptly because their juice turns bitter as it stands.
  illustrationSpec:
    colors: ['#FFD15C', '#FBA628']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]

- id: cape-codder
  name: Cape Codder
  aliases: [Vodka Cranberry]
  sourceId: traditional
  tags: [Highball, Berry, Classic]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: cranberry juice, amount: 120, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Combine the vodka and lime juice over plenty of ice in a highball glass.
    - Add the cranberry juice and stir until the glass feels cold in your hand.
    - Perch the lime wedge on top for anyone who wants it sharper.
  servingTip: In December, drop in frozen cranberries, which look festive and do not dilute it.
  info: Named for the cranberry country of Massachusetts, it was promoted by growers looking to sell more juice. Replace a quarter of the cranberry with orange juice and you have a Madras.
  illustrationSpec:
    colors: ['#E8506A', '#B3163A']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]

- id: bay-breeze
  name: Bay Breeze
  sourceId: traditional
  tags: [Highball, Tropical, Fruity, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: cranberry juice, amount: 90, unit: ml }
    - { name: pineapple juice, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour the cranberry juice into a tall glass of ice.
    - Shake the vodka and pineapple juice with more ice for 8 seconds, until foamy.
    - Strain gently onto the red layer and garnish with the pineapple wedge.
  servingTip: Its sweetness is welcome next to something fiery, such as chili-rubbed shrimp.
  info: Pineapple instead of grapefruit makes this the mellow sibling of the Sea Breeze. Many people order it with coconut rum in place of vodka, in which case it wants a squeeze of lime.
  illustrationSpec:
    colors: ['#FCDD7E', '#F28A62', '#D6344C']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple]
    effects: [straw]

- id: greyhound
  name: Greyhound
  sourceId: traditional
  tags: [Highball, Citrus, Classic, Refreshing]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml, note: Or vodka }
    - { name: grapefruit juice, amount: 90, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: simple syrup, amount: 1, unit: tsp, note: For sharp fruit, isOptional: true }
    - { name: grapefruit, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Taste the grapefruit juice. Ruby fruit needs nothing, but stir the simple syrup into a sharp white one.
    - Pour the gin and the juice over large cubes of ice in a rocks glass.
    - Stir for 15 seconds, since juice from room-temperature fruit is slow to chill, and stand the grapefruit slice in the glass.
  servingTip: It is dry enough to drink with lunch, particularly a crab and avocado salad.
  info: Most bars now pour vodka unless you ask, but gin is the older choice, and its juniper brings out the piney side of the fruit. A glass holds enough grapefruit to interfere with some prescription medicines.
  illustrationSpec:
    colors: ['#FDD6C2', '#F79E8A']
    texture: cloudy
    ice: cubed
    garnishes: [grapefruit-wheel]

- id: salty-dog
  name: Salty Dog
  sourceId: traditional
  tags: [Highball, Citrus, Classic, Brunch]
  glass: Tumbler
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 45, unit: ml, note: Or gin }
    - { name: grapefruit juice, amount: 120, unit: ml }
    - { name: coarse salt, unit: to_taste, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Wet the outer edge of a tumbler with a little grapefruit juice, roll it in the salt and tap off the loose grains.
    - Lower in the ice without knocking the rim, then add the vodka and the rest of the juice.
    - Stir a few times and add the grapefruit wedge.
  servingTip: Make it in winter, when grapefruit is at its best, to go with huevos rancheros.
  info: Salt suppresses bitterness, so the juice seems sweeter although nothing sweet is added. That rim is what sets it apart from a Greyhound. Grapefruit interacts with some medicines, so check the label if you take any.
  illustrationSpec:
    colors: ['#FCC2AC', '#F58C7C']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [grapefruit-wedge]

- id: harvey-wallbanger
  name: Harvey Wallbanger
  sourceId: traditional
  tags: [Highball, Classic, Citrus, Herbal]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: Galliano, amount: 15, unit: ml }
    - { name: orange juice, amount: 90, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Give the vodka and orange juice a quick stir in a highball glass full of ice.
    - Spoon the Galliano over the top cubes, so that its scent is the first thing you notice.
    - Fold the orange slice around the cherry and pin them with a pick.
  servingTip: Pour it at a retro party, next to the fondue pot.
  info: A cartoon surfer in Galliano's advertising made this one of the biggest drinks of the 1970s. The liqueur's vanilla and anise turn a plain Screwdriver into something like an orange cream pop.
  illustrationSpec:
    colors: ['#FCE04E', '#FDB634', '#F99F26']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]

- id: fuzzy-navel
  name: Fuzzy Navel
  sourceId: traditional
  tags: [Highball, Fruity, Low alcohol, Sweet, Brunch]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: peach schnapps, amount: 60, unit: ml }
    - { name: orange juice, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon juice, amount: 1, unit: tsp, note: To sharpen, isOptional: true }
    - { name: peach, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pour the peach schnapps and orange juice over ice in a tumbler and stir for 10 seconds.
    - Take a sip, and add the lemon juice if it tastes flat, as it often does with juice from a carton.
    - Slip the peach slice onto the rim, skin and all.
  servingTip: It is a low-strength alternative to a Mimosa, and good with French toast.
  info: The fuzz is the peach and the navel is the orange. In the 1980s it was commonly poured half and half, which is very sweet; adding vodka makes it a Hairy Navel.
  illustrationSpec:
    colors: ['#FFD488', '#FCA952']
    texture: cloudy
    ice: cubed
    garnishes: [peach]
    effects: [straw]

- id: woo-woo
  name: Woo Woo
  sourceId: traditional
  tags: [Highball, Fruity, Berry]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: peach schnapps, amount: 22.5, unit: ml }
    - { name: cranberry juice, amount: 90, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the vodka, peach schnapps, cranberry juice and lime juice in a shaker with ice.
    - Shake for 8 seconds, which gives the cranberry a light pink froth.
    - Strain into a highball glass of fresh ice and add the lime wedge.
  servingTip: British pubs sell it by the pitcher, and it is just as easy to share that way at home.
  info: Take the orange juice out of a Sex on the Beach and you get this clearer, crisper drink. It smells of ripe peach but finishes tart.
  illustrationSpec:
    colors: ['#F4788A', '#D42A4E']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: alabama-slammer
  name: Alabama Slammer
  sourceId: traditional
  tags: [Highball, Fruity, Sweet, Nutty]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Southern Comfort, amount: 30, unit: ml }
    - { name: sloe gin, amount: 30, unit: ml }
    - { name: amaretto, amount: 22.5, unit: ml }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Add the Southern Comfort, sloe gin and amaretto to a shaker, followed by the orange juice and lemon juice.
    - Shake with ice for 15 seconds, since three liqueurs need thinning.
    - Strain into a Collins glass packed with ice and top with the orange wedge.
  servingTip: Mix it ahead for a football tailgate and pour it next to pulled pork.
  info: This college favorite of the 1970s and 1980s tastes of peach, plum and almond all at once. A sloe gin made from real berries, plus the lemon, turns it from syrupy into a proper punch.
  illustrationSpec:
    colors: ['#F58A4C', '#CF3A35']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge]
    effects: [straw]

- id: transfusion
  name: Transfusion
  sourceId: traditional
  tags: [Highball, Fruity, Sparkling, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 60, unit: ml }
    - { name: grape juice, amount: 45, unit: ml, note: Concord }
    - { name: ginger ale, amount: 105, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Scoop a big tumbler full of ice and add the vodka, lime juice and ginger ale.
    - Pour the grape juice through the middle and let it stain the drink purple.
    - Swirl with a straw and stick the lime wedge on the side.
  servingTip: Put it in an insulated cup with a lid if it has to last nine holes.
  info: American golfers order this at the turn, and it is little known away from the course. It tastes like a grown-up grape soda, and only dark Concord juice gives that flavor.
  illustrationSpec:
    colors: ['#B76BB4', '#67226F']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles, straw]

- id: gin-and-juice
  name: Gin and Juice
  sourceId: traditional
  tags: [Highball, Fruity, Citrus]
  glass: Tumbler
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: pineapple juice, amount: 60, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Measure out a tumbler of ice and tip it into a shaker with the gin, orange juice, pineapple juice and lime juice.
    - Shake for 6 seconds, only to chill and fluff it.
    - Pour everything back into the tumbler, ice included, and add the lime wheel.
  servingTip: At a house party, set out the bottle and several juices and let people find their own mix.
  info: Snoop Dogg's 1994 single made the name famous without fixing a recipe. Orange and pineapple flatter a bold, juniper-heavy gin, and grapefruit can replace either for a drier glass.
  illustrationSpec:
    colors: ['#FEE584', '#FBBD3E']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    effects: [straw]

- id: spumoni
  name: Spumoni
  sourceId: traditional
  tags: [Highball, Bitter, Low alcohol, Aperitif, Citrus]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Campari, amount: 30, unit: ml }
    - { name: grapefruit juice, amount: 45, unit: ml }
    - { name: tonic water, amount: 90, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Sieve the grapefruit juice into a Collins glass, because pulp makes the bubbles escape.
    - Add the Campari and ice and stir for 10 seconds.
    - Ease in the tonic water, lift the ice once and garnish with the grapefruit slice.
  servingTip: It is light enough for lunch and cuts neatly through tempura or fried calamari.
  info: Despite the Italian name, this is a standard of Japanese bars, and it is unrelated to the ice cream. All three ingredients are bitter, yet together they taste gentler than any one alone. Choose another drink if a medicine you take warns against grapefruit.
  illustrationSpec:
    colors: ['#FBA898', '#EF5A58']
    texture: cloudy
    ice: cubed
    garnishes: [grapefruit-wheel]
    effects: [bubbles]

- id: cassis-orange
  name: Cassis Orange
  sourceId: traditional
  tags: [Highball, Low alcohol, Berry, Regional, Sweet]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: crème de cassis, amount: 30, unit: ml }
    - { name: orange juice, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour the crème de cassis into an empty highball glass without splashing the sides, then add the ice.
    - Aim the orange juice at the top cube and pour slowly, so that it stays above the dark layer.
    - Add the orange wedge and a stirrer, and mix well before drinking.
  servingTip: Offer it to the guest who wants something mild while the others are drinking beer.
  info: Nearly every izakaya and karaoke bar in Japan lists this jammy blackcurrant drink. With cold oolong tea in place of the juice it becomes a Cassis Oolong, which is much less sweet.
  illustrationSpec:
    colors: ['#FFC247', '#F28A3C', '#7A1540']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge]
    effects: [straw]
