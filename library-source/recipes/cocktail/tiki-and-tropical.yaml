- id: mai-tai
  name: Mai Tai
  sourceId: iba
  tags: [Tiki, Classic, Nutty, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Jamaican rum, amount: 30, unit: ml, note: Amber }
    - { name: orgeat, amount: 15, unit: ml }
    - { name: orange curaçao, amount: 15, unit: ml }
    - { name: aged rum, amount: 30, unit: ml, note: Ideally Martinique molasses rum }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Spent shell, to garnish', isOptional: true }
  steps:
    - Put the lime juice, orgeat, simple syrup and curaçao in a shaker, then the Jamaican rum and aged rum.
    - Add a glassful of crushed ice and shake for 8 seconds.
    - Pour it all, unstrained, into a large rocks glass.
    - Set the spent lime half on top, dome up, with the mint beside it, like an island with a palm tree.
  servingTip: Put out spareribs or crab rangoon, as the old Polynesian-style restaurants did.
  info: Trader Vic dated his recipe to 1944 in Oakland, and he built it to show off a fine Jamaican rum. Pineapple and orange juice came later, in Hawaiian hotels, and have no part in this version.
  illustrationSpec:
    colors: ['#F3CB7C', '#D9923A']
    texture: cloudy
    ice: crushed
    garnishes: [mint, lime-wedge]
    effects: [straw]

- id: zombie
  name: Zombie
  sourceId: iba
  tags: [Tiki, Classic, Spiced, Spirit-forward]
  glass: Tiki mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: Jamaican rum, amount: 45, unit: ml, note: Dark }
    - { name: gold rum, amount: 45, unit: ml, note: Puerto Rican }
    - { name: Demerara rum, amount: 30, unit: ml }
    - { name: lime juice, amount: 20, unit: ml }
    - { name: falernum, amount: 15, unit: ml }
    - { name: Donn's mix, amount: 15, unit: ml }
    - { name: grenadine, amount: 1, unit: tsp }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: pastis, amount: 0.5, unit: dash, note: Such as Pernod }
    - { name: crushed ice, amount: 170, unit: g, note: Plus more to fill }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Measure the lime juice, falernum, Donn's mix, grenadine and bitters into a blender, and add the pastis drop by drop.
    - Pour in the Jamaican rum, gold rum and Demerara rum.
    - Add the crushed ice and blend for no more than 5 seconds. It should be frothy and still full of chips, not a slush.
    - Tip into a tall tiki mug, fill with more crushed ice and garnish with the mint.
  servingTip: Stop at one or share it with two straws, because it holds as much alcohol as three ordinary drinks.
  info: Don the Beachcomber introduced it in 1930s Hollywood and labeled his bottles in code to keep it secret. Historian Jeff Berry worked out the formula some seventy years later, including the grapefruit and cinnamon blend called Donn's mix.
  illustrationSpec:
    colors: ['#DE8C45', '#A9471F']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: pina-colada
  name: Piña Colada
  sourceId: iba
  tags: [Tropical, Frozen, Creamy, Classic, Tiki]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: white rum, amount: 50, unit: ml }
    - { name: pineapple juice, amount: 50, unit: ml }
    - { name: cream of coconut, amount: 30, unit: ml }
    - { name: ice, amount: 130, unit: g }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the cream of coconut in its can until the fat and syrup come together, then measure it into a blender.
    - Add the rum, pineapple juice and ice, and blend for 25 seconds, until the rattling stops.
    - Pour into a chilled hurricane glass and garnish with the pineapple wedge and cherry.
  servingTip: Keep a lime wedge handy, since a squeeze halfway down wakes up the rest of the glass.
  info: Puerto Rico's national drink is usually traced to San Juan's Caribe Hilton in the 1950s. It relies on sweetened cream of coconut, so if your can is the unsweetened cooking kind, add simple syrup to taste.
  illustrationSpec:
    colors: ['#FFF9E0', '#FAEBB0']
    texture: frozen
    garnishes: [pineapple, cherry]
    effects: [straw]

- id: planters-punch
  name: Planter's Punch
  sourceId: iba
  tags: [Tiki, Punch, Classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Jamaican rum, amount: 45, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: sugarcane juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Mix the sugarcane juice and lime juice in a rocks glass. Together they should taste like a sharp limeade.
    - Add the rum and ice, and stir for 20 seconds, or longer for a gentler punch.
    - Wring the orange twist over the glass and drop it in.
  servingTip: Have it in the shade with a hot Jamaican beef patty.
  info: Before resorts filled it with fruit juice and grenadine, this Jamaican punch was just sour, sweet, strong and weak. If cane juice is hard to find, use half as much simple syrup and a splash of water.
  illustrationSpec:
    colors: ['#E6B767', '#BD7B2E']
    texture: cloudy
    ice: cubed
    garnishes: [orange-twist]

- id: painkiller
  name: Painkiller
  sourceId: traditional
  tags: [Tiki, Tropical, Creamy]
  glass: Hurricane
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: dark rum, amount: 60, unit: ml }
    - { name: pineapple juice, amount: 120, unit: ml }
    - { name: cream of coconut, amount: 30, unit: ml }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
    - { name: crushed ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Whisk the cream of coconut into the pineapple juice and orange juice in a shaker, as it clumps if it is chilled first.
    - Add the rum and a scoop of crushed ice, and shake for 10 seconds.
    - Pour into a hurricane glass and fill with more crushed ice.
    - Grate nutmeg generously over the top and add the orange slice.
  servingTip: Mix a pitcher without the rum for a beach picnic, then add rum and nutmeg to each cup to order.
  info: It comes from the Soggy Dollar Bar in the British Virgin Islands, where customers swim in from their boats. Pusser's is the customary rum, and the nutmeg is what keeps it from being only sweet.
  illustrationSpec:
    colors: ['#FDE9B4', '#F3C572']
    texture: creamy
    ice: crushed
    dusting: nutmeg
    garnishes: [orange-wheel]
    effects: [straw]

- id: jungle-bird
  name: Jungle Bird
  sourceId: traditional
  tags: [Tiki, Bitter, Tropical, Modern classic]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: dark rum, amount: 45, unit: ml }
    - { name: Campari, amount: 22.5, unit: ml }
    - { name: pineapple juice, amount: 45, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Load a shaker with the rum, Campari, pineapple juice, lime juice, simple syrup and ice.
    - Shake forcefully for 12 seconds to whip the juice into a thick pink head.
    - Strain over ice in a rocks glass and angle the pineapple wedge off the rim like a tail.
  servingTip: Chicken satay with peanut sauce is a match from its home city.
  info: It was created in the 1970s at the Aviary Bar of the Kuala Lumpur Hilton. The original had far more pineapple; this shorter modern form needs a heavy, molasses-rich rum to face the Campari.
  illustrationSpec:
    colors: ['#EE8552', '#C33F2B']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FAD0B4'
    garnishes: [pineapple]

- id: hurricane
  name: Hurricane
  sourceId: traditional
  tags: [Tiki, Tropical, Classic, Fruity]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dark rum, amount: 90, unit: ml }
    - { name: passion fruit syrup, amount: 45, unit: ml }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: grenadine, amount: 7.5, unit: ml, note: For color, isOptional: true }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Combine the rum, passion fruit syrup and lemon juice in your largest shaker, with the grenadine if you want it red.
    - Shake with plenty of crushed ice for 10 seconds.
    - Empty the shaker into a hurricane glass and add crushed ice up to the flare.
    - Spear the orange slice and cherry on one pick and set it across the rim.
  servingTip: It is a double, so make it last through a Mardi Gras plate of jambalaya.
  info: Pat O'Brien's in New Orleans made it famous in the 1940s, in a glass shaped like a hurricane lamp. The early recipe was only rum, passion fruit and lemon, and much tangier than today's powdered mixes.
  illustrationSpec:
    colors: ['#F8993C', '#DB3F2A']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel, cherry]
    effects: [straw]

- id: blue-hawaii
  name: Blue Hawaii
  sourceId: traditional
  tags: [Tiki, Tropical, Classic, Summer]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: white rum, amount: 22.5, unit: ml }
    - { name: blue curaçao, amount: 15, unit: ml }
    - { name: pineapple juice, amount: 90, unit: ml }
    - { name: vodka, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour the pineapple juice, lemon juice and simple syrup into a shaker, then the rum, vodka and blue curaçao.
    - Shake with ice for 10 seconds. The yellow juice shifts the blue to the turquoise of shallow water.
    - Strain into a hurricane glass full of ice and add the pineapple wedge.
  servingTip: This is the drink for a paper umbrella, and for kalua pork sliders.
  info: Harry Yee invented it in Waikiki in 1957, four years before the Elvis film of the same name. It is light and tangy with no coconut, which belongs to the similarly named Blue Hawaiian.
  illustrationSpec:
    colors: ['#7FE3D4', '#17AEC4']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple]
    effects: [straw]

- id: bahama-mama
  name: Bahama Mama
  sourceId: traditional
  tags: [Tiki, Tropical, Fruity]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dark rum, amount: 30, unit: ml }
    - { name: coconut rum, amount: 30, unit: ml }
    - { name: pineapple juice, amount: 90, unit: ml }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: grenadine, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: coffee liqueur, amount: 7.5, unit: ml, note: For depth, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Shake the dark rum, coconut rum, coffee liqueur, pineapple juice, orange juice and lemon juice with ice for 10 seconds.
    - Pool the grenadine in a hurricane glass and fill the glass with ice.
    - Strain the drink in, so that the red swirls partway up, and add the cherry and orange wedge.
  servingTip: Conch fritters are the island partner, and coconut shrimp is a fair stand-in.
  info: No two beach bars in Nassau agree on this one beyond rum, coconut and pineapple. The coffee liqueur appears in many older recipes and reads as a toasted note rather than as coffee.
  illustrationSpec:
    colors: ['#F9BB5C', '#F07C3E', '#D93A3A']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge, cherry]
    effects: [straw]

- id: rum-runner
  name: Rum Runner
  sourceId: traditional
  tags: [Tiki, Frozen, Fruity, Berry]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dark rum, amount: 45, unit: ml }
    - { name: banana liqueur, amount: 22.5, unit: ml }
    - { name: crème de mûre, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 37.5, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: ice, amount: 200, unit: g }
    - { name: blackberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Put the banana liqueur, crème de mûre, lime juice, grenadine and most of the rum in a blender.
    - Add the ice and blend for 30 seconds, until it folds over on itself like soft sorbet.
    - Pour into a hurricane glass and trickle the remaining rum over the peak.
    - Garnish with the blackberries and lime wheel.
  servingTip: Drink it dockside with smoked fish dip and saltines.
  info: The Holiday Isle tiki bar in Islamorada gave the Florida Keys this unlikely pairing of banana and blackberry. To have it on the rocks, shake it instead and lengthen it with pineapple juice.
  illustrationSpec:
    colors: ['#D9606A', '#A52A4A']
    texture: frozen
    garnishes: [blackberry, lime-wheel]
    effects: [straw]

- id: navy-grog
  name: Navy Grog
  sourceId: traditional
  tags: [Tiki, Classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Demerara rum, amount: 30, unit: ml }
    - { name: grapefruit juice, amount: 22.5, unit: ml, note: White if possible }
    - { name: honey syrup, amount: 30, unit: ml }
    - { name: Jamaican rum, amount: 30, unit: ml, note: Dark }
    - { name: white rum, amount: 30, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 22.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Thin the honey syrup with the grapefruit juice and lime juice in a shaker.
    - Add the Demerara rum, Jamaican rum and white rum, and shake with crushed ice for 8 seconds.
    - Open the shaker, add the soda water and strain into a double rocks glass.
    - Pack with fresh crushed ice and add the mint.
  servingTip: For the old presentation, freeze a cone of packed shaved ice around a chopstick and run the straw through the hole.
  info: In this Don the Beachcomber recipe each rum has a job, with one bringing smoke, one ripe fruit and one lightness. Honey and grapefruit go down easily enough to hide that it equals two drinks.
  illustrationSpec:
    colors: ['#E3AC5E', '#B36D2A']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: fog-cutter
  name: Fog Cutter
  sourceId: traditional
  tags: [Tiki, Classic, Citrus, Nutty]
  glass: Tiki mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: brandy, amount: 15, unit: ml }
    - { name: gin, amount: 15, unit: ml }
    - { name: orange juice, amount: 45, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: orgeat, amount: 22.5, unit: ml }
    - { name: oloroso sherry, amount: 15, unit: ml, note: To float }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Shake the rum, brandy, gin, orange juice, lemon juice and orgeat with ice for 12 seconds.
    - Strain into a tall tiki mug of fresh ice, stopping short of the top.
    - Drizzle the sherry over the surface and stand the mint at one side.
  servingTip: Drink it through a straw without stirring, so that the nutty sherry arrives at the end.
  info: Trader Vic's three-spirit sour is paler and more lemony than most tiki drinks. His 1940s recipe was larger and sharper, and even this trimmed one is close to a double.
  illustrationSpec:
    colors: ['#C98A42', '#FAD584', '#F7C562']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
    effects: [straw]

- id: three-dots-and-a-dash
  name: Three Dots and a Dash
  sourceId: traditional
  tags: [Tiki, Classic, Spiced]
  glass: Collins
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: rhum agricole, amount: 45, unit: ml, note: Aged }
    - { name: honey syrup, amount: 15, unit: ml }
    - { name: allspice dram, amount: 7.5, unit: ml }
    - { name: Demerara rum, amount: 15, unit: ml }
    - { name: falernum, amount: 7.5, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: orange juice, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: crushed ice, amount: 170, unit: g }
    - { name: maraschino cherries, amount: 3, unit: piece, note: To garnish, isOptional: true }
    - { name: pineapple, amount: 1, unit: piece, note: 'Stick, to garnish', isOptional: true }
  steps:
    - Thread the cherries and then the pineapple stick onto a long pick to spell out the name.
    - Put the rhum agricole, Demerara rum, allspice dram, falernum, honey syrup, lime juice, orange juice and bitters in a blender.
    - Add the crushed ice and blend in one burst of 4 seconds.
    - Pour into a Collins glass and lay the pick across it.
  servingTip: Its clove and allspice make it the tiki drink to serve with glazed ham.
  info: The name is Morse code for V, as in victory, and Don the Beachcomber created it in the World War II years. Grassy Martinique rum keeps all the honey and spice tasting dry.
  illustrationSpec:
    colors: ['#EDBB6C', '#C98232']
    texture: cloudy
    ice: crushed
    garnishes: [cherry, pineapple]
    effects: [straw]

- id: saturn
  name: Saturn
  sourceId: traditional
  tags: [Tiki, Frozen, Tropical, Nutty]
  glass: Coupe
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: gin, amount: 37.5, unit: ml }
    - { name: passion fruit syrup, amount: 15, unit: ml }
    - { name: orgeat, amount: 7.5, unit: ml }
    - { name: falernum, amount: 7.5, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: crushed ice, amount: 120, unit: g }
    - { name: lemon, amount: 1, unit: piece, note: 'Long peel, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Loop the lemon peel around the cherry and run a pick through both, making a ringed planet.
    - Blend the gin, passion fruit syrup, orgeat, falernum and lemon juice with the crushed ice for 20 seconds, until smooth.
    - Spoon into a large chilled coupe and set the planet on top.
  servingTip: Choose it for the guest at a tiki party who does not like rum.
  info: California bartender J. "Popo" Galsini made this competition winner in 1967. Juniper gives the passion fruit and almond a crisp edge, and it is also very good shaken and served over crushed ice.
  illustrationSpec:
    colors: ['#FEEBA0', '#F9CB55']
    texture: frozen
    garnishes: [cherry, lemon-twist]

- id: missionarys-downfall
  name: Missionary's Downfall
  sourceId: traditional
  tags: [Tiki, Frozen, Herbal, Refreshing]
  glass: Margarita
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: white rum, amount: 30, unit: ml }
    - { name: mint, amount: 5, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: pineapple, amount: 45, unit: g, note: Fresh chunks }
    - { name: peach liqueur, amount: 15, unit: ml }
    - { name: honey syrup, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: crushed ice, amount: 130, unit: g }
  steps:
    - Pick the mint leaves from their stems, which would leave bitter threads in the drink.
    - Put them in a blender with the pineapple, rum, peach liqueur, honey syrup, lime juice and crushed ice.
    - Blend on high for 25 seconds, until the leaves are fine specks in a bright green frost.
    - Pour into a wide stemmed glass and plant the mint sprig in the center.
  servingTip: Small glasses of it work like a sorbet between the courses of a spicy dinner.
  info: Don the Beachcomber was puréeing fresh herbs into this drink by about 1940. It is one of the lightest on the tiki menu, and it browns quickly, so it cannot be made ahead.
  illustrationSpec:
    colors: ['#C9EA94', '#86C65A']
    texture: frozen
    garnishes: [mint]
    effects: [straw]

- id: miami-vice
  name: Miami Vice
  sourceId: traditional
  tags: [Frozen, Tropical, Berry, Creamy, Tiki]
  glass: Hurricane
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: white rum, amount: 120, unit: ml }
    - { name: strawberries, amount: 150, unit: g, note: Frozen }
    - { name: cream of coconut, amount: 60, unit: ml }
    - { name: pineapple juice, amount: 75, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: ice, amount: 300, unit: g }
    - { name: pineapple, amount: 2, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Blend the strawberries, lime juice, simple syrup, half the rum and a third of the ice for 30 seconds.
    - Scrape that into a pitcher, put it in the freezer and rinse the blender well.
    - Blend the cream of coconut and pineapple juice with the remaining rum and ice for 25 seconds, until equally thick.
    - Divide the red mixture among hurricane glasses, spoon the white one over it and add the pineapple wedges.
  servingTip: Move the straw up and down to choose your flavor, then swirl the last third together.
  info: Half strawberry daiquiri and half piña colada, it is the swim-up bar's answer to indecision. The layers hold only when both are stiff enough to mound, so add ice to whichever is runnier.
  illustrationSpec:
    colors: ['#FFF6DC', '#EA4258']
    isLayered: true
    texture: frozen
    garnishes: [pineapple]
    effects: [straw]

- id: bermuda-rum-swizzle
  name: Bermuda Rum Swizzle
  sourceId: traditional
  tags: [Tiki, Punch, Regional, Fruity]
  glass: Rocks
  servings: 4
  prepMinutes: 7
  ingredients:
    - { name: dark rum, amount: 120, unit: ml }
    - { name: pineapple juice, amount: 150, unit: ml }
    - { name: falernum, amount: 60, unit: ml }
    - { name: gold rum, amount: 120, unit: ml }
    - { name: orange juice, amount: 150, unit: ml }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: Angostura bitters, amount: 6, unit: dash }
    - { name: crushed ice, unit: to_taste }
    - { name: orange, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Fill a pitcher one-third full of crushed ice.
    - Add the dark rum, gold rum, falernum, pineapple juice, orange juice, lemon juice and bitters.
    - Rub the handle of a swizzle stick or whisk between your hands to churn it for 30 seconds, until a frothy head rises.
    - Strain into rocks glasses over a little more crushed ice and give each an orange slice.
  servingTip: Set the pitcher in the middle of the table with the strainer on top, next to bowls of fish chowder.
  info: Bermudians call this their national drink, and the Swizzle Inn is its best-known home. It is made by the pitcher, and the froth is the sign that it has been churned enough.
  illustrationSpec:
    colors: ['#F4B35C', '#D8772E']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel]

- id: batida-de-coco
  name: Batida de Coco
  sourceId: traditional
  tags: [Tropical, Creamy, Regional, Sweet]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cachaça, amount: 60, unit: ml }
    - { name: coconut milk, amount: 60, unit: ml, note: Full fat }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: shredded coconut, amount: 1, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Pour the cachaça and coconut milk into a blender, then scrape in the condensed milk so that it does not stick under the blades.
    - Blend for 20 seconds, until smooth and lightly foamy.
    - Pour over ice in a rocks glass and scatter the shredded coconut on top.
  servingTip: Brazilians bottle a batch, chill it and pour small glasses at barbecues, shaking it before each round.
  info: Batida means "beaten," and coconut is one of the favorite kinds at Brazil's beach stalls. Grassy cachaça cuts through the richness in a way that vodka does not.
  illustrationSpec:
    colors: ['#FFFEF8', '#F5EEDC']
    texture: creamy
    ice: cubed
    dusting: coconut
    effects: [straw]

- id: jet-pilot
  name: Jet Pilot
  sourceId: traditional
  tags: [Tiki, Spiced, Classic, Spirit-forward]
  glass: Rocks
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: Jamaican rum, amount: 30, unit: ml, note: Dark }
    - { name: cinnamon syrup, amount: 15, unit: ml }
    - { name: grapefruit juice, amount: 15, unit: ml }
    - { name: gold rum, amount: 22.5, unit: ml }
    - { name: overproof rum, amount: 22.5, unit: ml, note: Demerara if possible }
    - { name: falernum, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: absinthe, amount: 1, unit: dash }
    - { name: crushed ice, amount: 115, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Start with the seasonings in a blender, adding the absinthe, bitters, cinnamon syrup and falernum.
    - Follow with the grapefruit juice, lime juice, Jamaican rum, gold rum and overproof rum.
    - Blend with the crushed ice for 5 seconds, just to chill and aerate.
    - Pour straight into a double rocks glass and add the cinnamon stick and cherry.
  servingTip: Eat first and keep water nearby, since this short glass holds more than two standard drinks.
  info: The Luau in Beverly Hills served this compact descendant of the Zombie in the 1950s. With less rum to cover them, the cinnamon and grapefruit come through more clearly.
  illustrationSpec:
    colors: ['#D98D48', '#A24E20']
    texture: cloudy
    ice: crushed
    garnishes: [cinnamon-stick, cherry]
    effects: [straw]

- id: chi-chi
  name: Chi Chi
  sourceId: traditional
  tags: [Tiki, Frozen, Tropical, Creamy]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 60, unit: ml }
    - { name: pineapple juice, amount: 120, unit: ml, note: Chilled }
    - { name: cream of coconut, amount: 30, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, amount: 160, unit: g }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Run the pineapple juice and cream of coconut in a blender for 10 seconds, until they foam.
    - Add the vodka, lime juice and ice, and blend for 20 seconds. It should be loose enough to pour easily.
    - Fill a hurricane glass and press the pineapple wedge onto its lip.
  servingTip: Salted macadamia nuts are the snack to have with it, as in Hawaii's hotel bars.
  info: Vodka takes the place of rum in this mid-century relative of the Piña Colada. With more juice and no molasses flavor, it is lighter and tastes mainly of pineapple.
  illustrationSpec:
    colors: ['#FFF8D2', '#FBE692']
    texture: frozen
    garnishes: [pineapple]
    effects: [straw]

- id: goombay-smash
  name: Goombay Smash
  sourceId: traditional
  tags: [Tiki, Tropical, Regional, Fruity]
  glass: Tumbler
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: coconut rum, amount: 30, unit: ml }
    - { name: apricot liqueur, amount: 15, unit: ml }
    - { name: pineapple juice, amount: 90, unit: ml }
    - { name: dark rum, amount: 37.5, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the coconut rum, dark rum, apricot liqueur, pineapple juice and lime juice in a shaker or a jar with a tight lid.
    - Add a handful of ice and shake for 15 seconds, until there is a good layer of foam.
    - Pour into a tumbler, top up the ice and garnish with the orange slice.
  servingTip: Take a batch to the beach and serve it in plain cups with grilled fish.
  info: Emily Cooper created it at her Blue Bee Bar on Green Turtle Cay in the Bahamas. Her family still keeps the recipe secret, so this follows the usual guess, in which apricot rounds out the coconut.
  illustrationSpec:
    colors: ['#FBD772', '#EBA23A']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FFF3D0'
    garnishes: [orange-wheel]
    effects: [straw]
